import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { IconButton } from "../components/ActionButton.js";
import { AboutScreen } from "../screens/AboutScreen.js";
import { SettingsScreen } from "../screens/SettingsScreen.js";
import { stackOptions } from "./stackOptions.js";

const { Navigator, Screen } = createNativeStackNavigator();

// The first screen of a nested native stack gets no back button of its own.
const hubOptions = ({ navigation }) => ({
	title: "Settings",
	headerLeft: () => (
		<IconButton
			label="Back"
			icon={Platform.OS === "android" ? "arrow-back" : "chevron-back"}
			onPress={navigation.goBack}
		/>
	),
});

export const SettingsStack = () => (
	<Navigator screenOptions={stackOptions}>
		<Screen name="SettingsHub" component={SettingsScreen} options={hubOptions} />
		<Screen name="About" component={AboutScreen} />
	</Navigator>
);
