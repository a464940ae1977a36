import { Platform } from "react-native";
import { IconButton } from "../components/ActionButton.js";

export const stackOptions = ({ navigation }) => ({
	headerShadowVisible: false,
	headerTitleStyle: { fontWeight: "700", ...(Platform.OS === "web" && { fontFamily: "System" }) },
	headerBackButtonDisplayMode: "minimal",
	// The web's stock back button is too small for a thumb.
	...(Platform.OS === "web" && {
		headerLeft: () => <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />,
	}),
});
