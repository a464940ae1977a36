import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { Provider, useSelector } from "react-redux";
import { PaletteChoice } from "../context/PaletteContext.js";
import { openStore } from "../store/openStore.js";
import { selectSettings } from "../store/settings.js";
import { ActionButton } from "./ActionButton.js";
import { Callout } from "./Callout.js";
import { BarePage } from "./ScreenFrame.js";
import { Waiting } from "./Waiting.js";

const WithChosenTheme = ({ children }) => (
	<PaletteChoice theme={useSelector(selectSettings).theme}>{children}</PaletteChoice>
);

/** Shows the app only once the stored data has loaded. */
export const StoreGate = ({ children }) => {
	const [{ store, error }, setResult] = useState({});
	const isLoading = !store && !error;
	useEffect(() => {
		if (isLoading)
			openStore(AsyncStorage).then(
				(opened) => setResult({ store: opened }),
				(failure) => setResult({ error: failure }),
			);
	}, [isLoading]);

	if (store)
		return (
			<Provider store={store}>
				<WithChosenTheme>{children}</WithChosenTheme>
			</Provider>
		);
	return (
		<PaletteChoice theme="system">
			<BarePage>
				{isLoading ? (
					<Waiting label="Opening your data…" />
				) : (
					<Callout title="Your data could not be opened" text={`${error.message}\nNothing has been changed.`}>
						<ActionButton label="Retry" onPress={() => setResult({})} />
					</Callout>
				)}
			</BarePage>
		</PaletteChoice>
	);
};
