import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "./palettes.js";

const ChosenTheme = createContext("system");

/** Its value is the user's choice: "system", "light" or "dark". */
export const PaletteChoice = ChosenTheme.Provider;

export const usePalette = () => {
	const system = useColorScheme();
	return PALETTES[useContext(ChosenTheme)] ?? PALETTES[system] ?? PALETTES.light;
};

/** Turns `(palette) => StyleSheet` into a hook, so that colours live with the rest of a file's styles. */
export const paletteStyles = (create) => {
	const sheets = new Map(Object.values(PALETTES).map((palette) => [palette, create(palette)]));
	return function useStyles() {
		return sheets.get(usePalette());
	};
};
