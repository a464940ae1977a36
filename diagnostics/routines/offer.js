import { brandOf, ENGINE_FAMILIES } from "../../catalog/brands.js";
import { isEngine } from "../../catalog/names.js";
import routines from "../../catalog/routines.json" with { type: "json" };

/**
 * @typedef {object} Routine docs/architecture.md describes the steps
 * @property {string} id
 * @property {string} name
 * @property {string} about what the user must know beforehand
 * @property {string[]} engineFamilies
 * @property {string[]} preconditions
 * @property {object[]} steps
 * @property {string} success
 * @property {string} [ifAborted] added to the warning
 * @property {boolean} [clearsCodes] it runs under the guards of a clear
 * @property {boolean} [makersTool] other engines list it as needing their maker's tool
 */

export const routineById = (routineId) => routines.find(({ id }) => id === routineId);

/** Routines need J1939, so an engine heard only on J1708 does not count. */
export const serviceableEngine = (modules) => {
	const engines = modules.filter((module) => isEngine(module) && module.protocol !== "J1708");
	return engines.find(({ make }) => make) ?? engines[0];
};

// The demo family's commands are made up. Only the stand-in can be of it, whatever a real engine calls itself.
const familyOf = ({ make }, vehicleEngine, demo) =>
	demo && make === "DEMO"
		? "Demo"
		: [brandOf(make), vehicleEngine].find((name) => ENGINE_FAMILIES.includes(name));

/** @returns {{ family: ?string, runnable: Routine[], needMakersTool: Routine[] }} */
export const routinesFor = ({ modules, vehicleEngine, demo }) => {
	const engine = serviceableEngine(modules);
	const family = (engine && familyOf(engine, vehicleEngine, demo)) ?? null;
	const runnable = routines.filter(({ engineFamilies }) => engineFamilies.includes(family));
	const lacking = ({ makersTool, name }) =>
		family && makersTool && !runnable.some((routine) => routine.name === name);
	return { family, runnable, needMakersTool: routines.filter(lacking) };
};
