import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "./palettes.js";

const PaletteContext = createContext(PALETTES.light);

/** `theme` is the user's choice: "system", "light" or "dark". */
export const PaletteChoice = ({ theme, children }) => {
	const system = useColorScheme();
	return (
		<PaletteContext.Provider value={PALETTES[theme] ?? PALETTES[system] ?? PALETTES.light}>
			{children}
		</PaletteContext.Provider>
	);
};

export const usePalette = () => useContext(PaletteContext);

/** Turns `(palette) => StyleSheet` into a hook, so that colours live with the rest of a file's styles. */
export const paletteStyles = (create) => {
	const sheets = new Map(Object.values(PALETTES).map((palette) => [palette, create(palette)]));
	return function useStyles() {
		return sheets.get(usePalette());
	};
};
