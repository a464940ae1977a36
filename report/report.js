import { modulePlace } from "../catalog/names.js";
import { componentFacts, logLineText, RUN_STATES, snapshotFacts } from "../diagnostics/wording.js";
import { formatMomentWithZone, formatTime } from "../utils/dates.js";
import { formatQuantity } from "../utils/units.js";
import { codesSections } from "./codes.js";
import { facts, markup, section } from "./markup.js";
import { STYLE } from "./style.js";

export const SECTION_NAMES = {
	codes: "Codes",
	snapshots: "Snapshots",
	components: "Components",
	routines: "Routines",
	notes: "Notes",
};

const snapshot = (taken, units) =>
	markup`<h3>Taken at ${formatTime(taken.takenAt)}</h3><div class="values">${facts(snapshotFacts(taken, units))}</div>`;

const component = (module) => {
	const known = componentFacts(module).filter(([, value]) => value);
	return markup`<h3>${module.name} (${modulePlace(module)})</h3>${known.length ? facts(known) : markup`<p>It gave no identity.</p>`}`;
};

const serviceRun = ({ name, state, startedAt, message, log }, units) =>
	markup`<h3>${name}, ${formatTime(startedAt)}: ${RUN_STATES[state]}</h3><p>${message}</p>
${log.filter((line) => !line.heading).map((line) => markup`<small>${logLineText(line, units)}</small>`)}`;

// A section with nothing in it is left out.
const BUILDERS = {
	codes: ({ session, vehicle }) => codesSections(session, vehicle),
	snapshots: ({ session: { snapshots }, units }) =>
		snapshots.length > 0 &&
		section(
			"Snapshots",
			snapshots.map((each) => snapshot(each, units)),
		),
	components: ({ session: { modules } }) =>
		modules.length > 0 && section("Components", modules.map(component)),
	routines: ({ session: { runs }, units }) =>
		runs.length > 0 &&
		section(
			"Routines",
			runs.map((run) => serviceRun(run, units)),
		),
	notes: ({ session: { notes } }) =>
		Boolean(notes?.trim()) && section("Notes", markup`<p class="notes">${notes}</p>`),
};

const heading = ({ session, vehicle, units, createdAt }) =>
	facts([
		["Vehicle", vehicle.label],
		["Make and model", [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(" ")],
		["VIN", session.vin ?? vehicle.vin ?? "Not known"],
		["VIN on file, which differs", session.vin && vehicle.vin !== session.vin ? vehicle.vin : null],
		["Odometer on file", vehicle.odometer && formatQuantity(vehicle.odometer, vehicle.odometerUnit, units)],
		["Read on", formatMomentWithZone(session.startedAt)],
		["Report made", formatMomentWithZone(createdAt)],
		["Networks", session.protocols.join(", ")],
	]);

/**
 * A session as one self-contained HTML page.
 * @param {{ session: import("../diagnostics/record.js").SessionRecord & { startedAt: number, demo: boolean, notes?: string },
 *   vehicle: object, sections: string[], units: "metric" | "imperial", createdAt: number }} input
 */
export const buildReport = (input) => {
	const title = `${input.session.demo ? "Demo diagnostic" : "Diagnostic"} report`;
	return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}: ${input.vehicle.label}</title><style>${STYLE}</style></head>
<body><main><h1>${title}</h1>
${input.session.demo && markup`<p class="box"><b>Demo.</b> This comes from a simulated truck.</p>`}
${heading(input)}
${Object.keys(BUILDERS)
	.filter((name) => input.sections.includes(name))
	.map((name) => BUILDERS[name](input))}
</main><footer>Only standard codes (SAE J1939 and J1587) were read. The maker's tool may show more. Each code links to a DuckDuckGo search for its make and number. Made with Telltale.</footer>
</body></html>
`.text;
};
