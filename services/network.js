import { getNetworkStateAsync } from "expo-network";

/** Only a definite "no" counts. If the check itself fails, the page's own errors and timer take over. */
export const isOffline = () =>
	getNetworkStateAsync().then(
		({ isConnected }) => isConnected === false,
		() => false,
	);
