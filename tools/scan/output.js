import { codeLabel, failureMode, modulePlace } from "../../catalog/names.js";
import { latestClearOf } from "../../diagnostics/record.js";
import { groupModules, litLamps } from "../../diagnostics/summary.js";
import { clearSentence, lampLabel, readGap, statusLabel } from "../../diagnostics/wording.js";
import { repairSearch } from "../../repair/search.js";

/** What `--json` prints. docs/scan.md describes it. */
export const scanResult = ({ protocols, vin, modules, clears }, readings, { demo = false }) => ({
	demo,
	protocols,
	vin,
	modules: modules.map((module) => ({
		...module,
		codes: module.codes.map((code) => ({ ...code, repairUrl: repairSearch({ code, module, modules }).url })),
	})),
	clears,
	parameters: readings.map(({ module, parameter: { spn, pid, name, unit }, value, state }) => ({
		...module,
		spn,
		pid,
		name,
		value,
		unit,
		state,
	})),
});

const codeLine = (code) =>
	`  ${codeLabel(code).padEnd(19)}${statusLabel(code).padEnd(19)}${`x${code.occurrence ?? "?"}`.padEnd(6)}${code.description}: ${failureMode(code).name}`;

const heading = (module) =>
	[`${module.name} (${modulePlace(module)})`, module.make, module.model].filter(Boolean).join("  ");

export const scanTable = ({ demo, protocols, vin, modules, clears }) => {
	const { faulted, clean, unanswered } = groupModules(modules);
	const faultedLines = (module) => {
		const lamps = litLamps(module.lamps).map(lampLabel).join("; ");
		const clear = latestClearOf(clears, module.id);
		const notes = [lamps && `Lamps: ${lamps}`, readGap(module), clear && clearSentence(module.name, clear)];
		return [
			heading(module),
			...notes.filter(Boolean).map((note) => `  ${note}`),
			...module.codes.map(codeLine),
		];
	};
	const listLines = (title, list) =>
		list.length
			? [title, ...list.map((module) => ["", heading(module), readGap(module) ?? ""].join("  ").trimEnd())]
			: [];
	return [
		[...(demo ? ["Demo truck"] : []), `Networks: ${protocols.join(", ")}`, `VIN: ${vin ?? "not known"}`],
		...faulted.map(faultedLines),
		listLines("No trouble codes reported.", clean),
		listLines("Did not answer:", unanswered),
	]
		.filter((lines) => lines.length)
		.map((lines) => lines.join("\n"))
		.join("\n\n");
};
