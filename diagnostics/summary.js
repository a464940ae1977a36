const WORST_FIRST = ["redStop", "protect", "amberWarn", "mil"];

/** @typedef {{ lamp: string, flashing: boolean }} LitLamp */

/** The lamps that are on, worst first. @returns {LitLamp[]} */
export const litLamps = (lamps) =>
	WORST_FIRST.filter((lamp) => lamps && lamps[lamp] !== "off").map((lamp) => ({
		lamp,
		flashing: lamps[lamp] === "flash",
	}));

const severity = ({ lamps }) => {
	const [worst] = litLamps(lamps);
	return worst ? 2 * (WORST_FIRST.length - WORST_FIRST.indexOf(worst.lamp)) + Number(worst.flashing) : 0;
};

export const codesWith = (modules, status) =>
	modules.flatMap(({ codes }) => codes).filter((code) => code.status === status);

/**
 * Modules in the order in which they are shown. `faulted` have a code or a lamp, worst first. `clean` answered with no
 * active code. Of the `unanswered` nothing is known.
 */
export const groupModules = (modules) => {
	const isFaulted = (module) => module.codes.length > 0 || severity(module) > 0;
	const hasActive = (module) => Number(codesWith([module], "active").length > 0);
	const rest = modules.filter((module) => !isFaulted(module));
	return {
		faulted: modules
			.filter(isFaulted)
			.sort((a, b) => severity(b) - severity(a) || hasActive(b) - hasActive(a)),
		clean: rest.filter(({ read }) => read.active === "answered"),
		unanswered: rest.filter(({ read }) => read.active !== "answered"),
	};
};
