import { brandOf } from "../catalog/brands.js";
import { belongsToEngine, codeLabel, isEngine, isMakerSpecific } from "../catalog/names.js";

const SEARCH = "https://duckduckgo.com/";
const LIGHT_SEARCH = "https://lite.duckduckgo.com/lite/";
// US English, safe search on, and results in the same window.
const OPTIONS = "kl=us-en&kp=1&kn=-1";

// A make code is at most five letters. Anything else could be a serial, a VIN or a search operator.
const makeWord = (make) => brandOf(make) ?? (/^[A-Za-z]{2,5}$/.test(make ?? "") ? make : null);

const brandFor = (module, modules, vehicle) => {
	const engineMakes = belongsToEngine(module)
		? [...modules.filter(isEngine).map(({ make }) => makeWord(make)), brandOf(vehicle?.engine)]
		: [];
	return [makeWord(module.make), ...engineMakes, brandOf(vehicle?.make)].find(Boolean);
};

/**
 * The web search for a code. It is built from whole numbers, listed brands and a module's short make code alone.
 * `pickedBrand` is the user's choice, for when `needsBrand` says that the code means nothing without one.
 * @returns {{ words: string, url: string, needsBrand: boolean }}
 */
export const repairSearch = ({ code, module, modules, vehicle, pickedBrand }) => {
	const brand = brandFor(module, modules, vehicle);
	const words = [
		brand ?? brandOf(pickedBrand),
		module.protocol === "J1708" && `MID ${module.address}`,
		codeLabel(code),
	]
		.filter(Boolean)
		.join(" ");
	const url = `${SEARCH}?q=${encodeURIComponent(words).replaceAll("%20", "+")}&${OPTIONS}`;
	return { words, url, needsBrand: !brand && isMakerSpecific(code) };
};

/** The same search on the script-free page, which loads on a poor signal. Null for any other address. */
export const lightSearchOf = (url) =>
	url.startsWith(`${SEARCH}?`) ? url.replace(SEARCH, LIGHT_SEARCH) : null;
