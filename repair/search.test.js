import * as fc from "fast-check";
import { BRANDS } from "../catalog/brands.js";
import { derateAdvice, lampAdvice } from "./advice.js";
import { repairSearch } from "./search.js";

const CODE = { spn: 110, fmi: 3 };
const on = (address, make = null, protocol = "J1939-CAN1") => ({ protocol, address, make });
const wordsFor = (module, more) => repairSearch({ code: CODE, module, modules: [module], ...more }).words;

test.each([
	["a make code", on(0, "CMMNS"), {}, "Cummins SPN 110 FMI 3"],
	["a make code with more after it", on(0, "INT  HDDL2.1"), {}, "International SPN 110 FMI 3"],
	["a few unknown letters", on(0, "SCANI"), {}, "SCANI SPN 110 FMI 3"],
	["no unknown make that could be a serial", on(0, "6U13D"), {}, "SPN 110 FMI 3"],
	[
		"the engine's brand, for aftertreatment",
		on(61),
		{ modules: [on(0, "DTDSC")], vehicle: { make: "Kenworth" } },
		"Detroit SPN 110 FMI 3",
	],
	[
		"the picked engine, for an engine",
		on(0),
		{ vehicle: { engine: "Mack", make: "Volvo" } },
		"Mack SPN 110 FMI 3",
	],
	[
		"the vehicle's make, for brakes",
		on(11),
		{ modules: [on(0, "DTDSC")], vehicle: { make: " western  star " } },
		"Western Star SPN 110 FMI 3",
	],
	["no typed make that is not a brand", on(11), { vehicle: { make: "Joe" } }, "SPN 110 FMI 3"],
	["the MID, on J1708", on(136, null, "J1708"), { code: { sid: 4, fmi: 5 } }, "MID 136 SID 4 FMI 5"],
])("the search uses %s", (_name, module, more, words) => expect(wordsFor(module, more)).toBe(words));

test("only a maker's code with no brand asks for one", () => {
	const needs = (code, module) => repairSearch({ code, module, modules: [] }).needsBrand;
	expect([
		needs({ spn: 520372, fmi: 1 }, on(33)),
		needs({ spn: 520372, fmi: 1 }, on(33, "VOLVO")),
		needs(CODE, on(33)),
	]).toEqual([true, false, false]);
});

test("no text from a truck or a user can add anything else to the URL", () => {
	const tricks = fc.constantFrom(
		"!g",
		"\\x",
		"&t=x",
		"#",
		"1XKYDP9X5KJ900101",
		"CMMNS 1XKYDP9X5KJ900101",
		"Volvo&ko=1",
		"abc\n",
		"%0A",
		"ſ",
	);
	const text = fc.oneof(tricks, fc.string({ unit: "binary" }), fc.string());
	const module = fc.record({
		protocol: fc.constant("J1939-CAN1"),
		address: fc.constantFrom(0, 11, 61),
		make: text,
		model: text,
		serial: text,
		unit: text,
		softwareId: text,
	});
	const vehicle = fc.record({ label: text, vin: text, make: text, model: text, engine: text });
	const brand = `(${BRANDS.map((name) => name.replace(" ", "\\+")).join("|")}|[A-Za-z]{2,5})`;
	const allowed = new RegExp(
		`^https://duckduckgo\\.com/\\?q=(${brand}\\+)?SPN\\+110\\+FMI\\+3&kl=us-en&kp=1&kn=-1$`,
	);
	fc.assert(
		fc.property(module, module, vehicle, text, (own, other, typed, pickedBrand) => {
			const { url, words } = repairSearch({
				code: CODE,
				module: own,
				modules: [own, other],
				vehicle: typed,
				pickedBrand,
			});
			expect(url).toMatch(allowed);
			expect([...BRANDS, own.make, other.make, ""]).toContain(words.replace(/ ?SPN 110 FMI 3$/, ""));
		}),
		{ numRuns: 1000 },
	);
});

test("lamp advice runs worst first, has its own words for brakes, and never says safe", () => {
	const lamps = { mil: "on", redStop: "flash", amberWarn: "on", protect: "on" };
	const [engine, brakes] = [0, 11].map((address) => lampAdvice({ ...on(address), lamps }));
	expect(engine.map(({ lamp }) => lamp)).toEqual(["redStop", "protect", "amberWarn", "mil"]);
	expect([engine[0].advice, brakes[2].advice]).toEqual([
		expect.stringMatching("Pull over now"),
		expect.stringMatching("ABS"),
	]);
	expect(JSON.stringify([engine, brakes])).not.toMatch(/safe/i);
});

test("a derate code points to the fault behind it", () => {
	expect([5246, 1569, 110].map((spn) => /fault behind it/.test(derateAdvice({ spn })))).toEqual([
		true,
		true,
		false,
	]);
});
