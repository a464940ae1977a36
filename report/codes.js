import { codeLabel, failureMode, modulePlace } from "../catalog/names.js";
import { groupModules, litLamps } from "../diagnostics/summary.js";
import { clearSentence, lampLabel, outcomeLabel, readGap, statusLabel } from "../diagnostics/wording.js";
import { lampAdvice } from "../repair/advice.js";
import { repairSearch } from "../repair/search.js";
import { formatTime } from "../utils/dates.js";
import { markup, section } from "./markup.js";

const lampWords = (lamps) =>
	lamps ? litLamps(lamps).map(lampLabel).join("; ") || "none on" : "not reported";

/** A module as it stood before the first clear that reached it, if one did. */
const asFound = (clears, moduleId) =>
	clears.flatMap(({ modules }) => modules).find(({ id }) => id === moduleId);

const statusCell = (code) => {
	const label = code.status === "active" ? markup`<b>${statusLabel(code)}</b>` : statusLabel(code);
	return markup`<td>${label}${code.status !== "cleared" && markup`<small>Count ${code.occurrence ?? "unknown"}</small>`}</td>`;
};

const moduleRows = (module, { modules, clears }, vehicle) => {
	const found = asFound(clears, module.id);
	const lamps = found
		? `Lamps as found: ${lampWords(found.lamps)}. As left: ${lampWords(module.lamps)}.`
		: `Lamps: ${lampWords(module.lamps)}.`;
	const codeRow = (code) => {
		const before = found ? found.codes.find(({ id }) => id === code.id) : code;
		const { url } = repairSearch({ code, module, modules, vehicle });
		return markup`<tr><td><a href="${url}" rel="noreferrer">${codeLabel(code)}</a><br>${code.description}
<small>${failureMode(code).name}${code.uncertain && ` · bytes ${code.raw}`}</small></td>
${clears.length > 0 && (before ? statusCell(before) : markup`<td>Not present</td>`)}${statusCell(code)}</tr>\n`;
	};
	return markup`<tbody><tr class="module"><th colspan="${clears.length ? 3 : 2}" scope="rowgroup">${module.name}
<small>${modulePlace(module)}. ${lamps} ${readGap(module)}</small></th></tr>${module.codes.map(codeRow)}</tbody>`;
};

const moduleList = (modules) =>
	markup`<ul>${modules.map((module) => markup`<li>${module.name} (${modulePlace(module)})<small>${readGap(module)}</small></li>`)}</ul>`;

const clearAccount = (clear, modules) => {
	const nameOf = ({ id }) => modules.find((module) => module.id === id).name;
	const parts = clear.modules.filter(({ codes, result }) => codes.length || result !== "done");
	const outcomes = ({ codes }) => codes.map(({ id, outcome }) => `${id} ${outcomeLabel(outcome)}`).join("; ");
	return markup`<h3>${clear.title}, ${formatTime(clear.startedAt)}</h3>
<ul>${parts.map((part) => markup`<li>${clearSentence(nameOf(part), part)}<small>${outcomes(part)}</small></li>`)}</ul>`;
};

export const codesSections = (session, vehicle) => {
	const { modules, clears } = session;
	const { faulted, clean, unanswered } = groupModules(modules);
	const [worst] = faulted.length ? lampAdvice(faulted[0]) : [];
	const statusHeads = clears.length ? markup`<th>As found</th><th>As left</th>` : markup`<th>Status</th>`;
	return [
		worst &&
			markup`<p class="box"><b>Lamp on: ${lampLabel(worst)} (${faulted[0].name}).</b> ${worst.advice}</p>`,
		section(
			"Trouble codes",
			faulted.length > 0 &&
				markup`<table class="codes"><thead><tr><th>Code</th>${statusHeads}</tr></thead>
${faulted.map((module) => moduleRows(module, session, vehicle))}</table>`,
			clean.length > 0 && markup`<h3>No trouble codes reported.</h3>${moduleList(clean)}`,
			unanswered.length > 0 &&
				markup`<h3>Did not answer</h3><p>These modules may hold codes.</p>${moduleList(unanswered)}`,
			modules.length === 0 && markup`<p>No module was heard, so no codes were read.</p>`,
		),
		clears.length > 0 &&
			section(
				"Clearing",
				markup`<p>A cleared code is not a repair. Some faults show again only while the engine runs.</p>`,
				clears.map((clear) => clearAccount(clear, modules)),
			),
	];
};
