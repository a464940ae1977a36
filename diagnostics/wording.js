import { parameterById } from "../catalog/parameters.js";
import { formatQuantity } from "../utils/units.js";

// The words that the screens, the report and `scan` share.

export const NOT_ON_ADAPTER = "Not on this adapter";
export const ABORT_WARNING = "The routine may be half done. Re-check the vehicle before it is driven.";
export const RUN_STATES = { running: "Running", success: "Success", failed: "Failed", aborted: "Aborted" };
const LAMP_NAMES = {
	redStop: "Red stop",
	protect: "Protect",
	amberWarn: "Amber warning",
	mil: "Emissions (MIL)",
};
const GAP_WORDS = { refused: "not offered", silent: "no answer" };
const STATUS_WORDS = { active: "Active", previous: "Previously active", cleared: "Cleared" };
const OUTCOME_WORDS = {
	cleared: "cleared",
	returned: "returned",
	stored: "stopped but still stored",
	unchanged: "unchanged",
};

export const lampLabel = ({ lamp, flashing }) => `${LAMP_NAMES[lamp]}${flashing ? ", flashing" : ""}`;

/** What a module has not told us, such as "Previously active codes: not offered". Null if it told all. */
export const readGap = ({ read }) =>
	Object.keys(read)
		.filter((list) => read[list] !== "answered")
		.map((list) => `${STATUS_WORDS[list]} codes: ${GAP_WORDS[read[list]]}`)
		.join(". ") || null;

export const namesOf = (modules) => [...new Set(modules.map(({ name }) => name))].join(", ");

export const statusLabel = ({ status, returned }) =>
	STATUS_WORDS[status] + (returned && status === "active" ? ", returned" : "");

export const outcomeLabel = (outcome) => OUTCOME_WORDS[outcome];

/** One sentence on a module's part in a clear. @param {import("./clearOutcome.js").ClearedModule} part */
export const clearSentence = (name, { result, codes }) => {
	if (result === "refused") return `${name} refused to clear.`;
	if (result === "unconfirmed") return `${name}: clearing was not confirmed.`;
	const tally = Object.entries(OUTCOME_WORDS)
		.map(([outcome, words]) => [codes.filter((code) => code.outcome === outcome).length, words])
		.filter(([count]) => count > 0)
		.map((pair) => pair.join(" "));
	return `${name}: ${tally.join(", ") || "no codes to clear"}.`;
};

export const componentFacts = ({ make, model, serial, unit, softwareId }) => [
	["Make", make],
	["Model", model],
	["Serial", serial],
	// PACCAR can put the true serial here.
	...(unit ? [["Unit number", unit]] : []),
	["Software ID", softwareId],
];

/** A parameter's value in the user's units, or the flag that stands in its place. */
export const valueText = ({ paramId, value, state }, units) => {
	const { states, unit } = parameterById(paramId);
	return state === "ok" ? (states?.[value] ?? formatQuantity(value, unit, units)) : state;
};

export const logLineText = (line, units) =>
	line.heading ?? line.text ?? `${parameterById(line.paramId).name}: ${valueText(line, units)}`;

/** A sentence for each module that had codes when a clear began. */
export const clearSentences = (clear, modules) =>
	clear.modules
		.filter(({ codes }) => codes.length)
		.map((part) => clearSentence(modules.find(({ id }) => id === part.id).name, part));

export const snapshotFacts = ({ values }, units) =>
	values.map((each) => [
		parameterById(each.paramId).name,
		valueText(each, units) + (each.stale ? " (stale)" : ""),
	]);

export const bitRateText = (bitRate) => `${bitRate / 1000} kbit/s`;
