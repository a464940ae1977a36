import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

const ANDROID_PAGES = {
	radioOff: "android.settings.BLUETOOTH_SETTINGS",
	locationOff: "android.settings.LOCATION_SOURCE_SETTINGS",
};

/** Opens the system's settings where a Bluetooth problem of this kind can be put right. */
export const openSystemSettings = (kind) =>
	Platform.OS === "android" && ANDROID_PAGES[kind]
		? Linking.sendIntent(ANDROID_PAGES[kind])
		: Linking.openSettings();

/** Keeps the screen on until the returned function is called. A refusal, as in battery saver, does no harm. */
export const keepAwake = () => {
	const held = activateKeepAwakeAsync();
	held.catch(() => {});
	return () => held.then(() => deactivateKeepAwake()).catch(() => {});
};
