import * as fc from "fast-check";
import { hear } from "../../testing/listen.js";

const SECTIONS = ["80 C0 07 C2 10 06 5B A4 03 F8", "80 C0 04 C2 11 B9 01"];
const TWO = ["PID 91 FMI 4 x3 active", "SID 248 FMI 9 x1 active"];

test("a broadcast that leaves a code out does not stop it", () => {
	expect(hear("80 C2 06 5B A4 03 F8 B9 01", "80 C2 03 5B A4 03").lines).toEqual(TWO);
});

test.each([
	["it is reported inactive", "80 C2 03 5B E4 04", "PID 91 FMI 4 x4 previous"],
	["the list is empty", "80 C2 00", "PID 91 FMI 4 x3 previous"],
	["but not at a cut record", "80 C2 01 5B", TWO[0]],
])("a code stops when %s", (_name, message, line) =>
	expect(hear("80 C2 03 5B A4 03", message).lines).toEqual([line]),
);

test("codes can stand anywhere in a message, count to 255 and number past 255", () => {
	expect(hear("88 54 00 BE 00 00 C2 05 04 B5 7F 05 03 A8 10 01").lines).toEqual([
		"SID 4 FMI 5 x127 active",
		"PID 261 FMI 3 xnull active",
	]);
});

test("a SID is named by its module", () => {
	expect(
		hear("80 C2 02 01 35", "89 C2 02 01 35", "8C C2 02 01 35").codes.map(({ description }) => description),
	).toEqual([expect.stringMatching(/injector/i), expect.stringMatching(/wheel/i), "Not in our list"]);
});

test("sections are joined before they are read, and dropped whole if one is missing", () => {
	expect(hear(SECTIONS).lines).toEqual(TWO);
	expect(hear(SECTIONS[0], SECTIONS).lines).toEqual(TWO);
	expect(hear(SECTIONS[1], SECTIONS[0]).lines).toEqual([]);
	expect(hear(SECTIONS[0], "80 C0 03 C2 11 B9").lines).toEqual([]);
});

test("a transfer to another tool is read too", () => {
	expect(
		hear("80 C5 05 B4 01 02 08 00", "80 C6 06 B4 01 C2 06 5B A4", "80 C6 06 B4 02 03 F8 B9 01").lines,
	).toEqual(TWO);
});

test("lamps, identity and values", () => {
	const { modules, value } = hear(
		"80 2C F4 F3 08 80 43 41 54 2A 43 31 35",
		"80 FF B7 40 06",
		"80 AF FF FF 6E FF 54 FF",
	);
	expect(modules[0]).toMatchObject({
		make: "CAT",
		model: "C15",
		lamps: { mil: "off", redStop: "off", amberWarn: "on", protect: "off" },
	});
	expect(["pid439", "pid175", "pid110", "pid84"].map((id) => value(id).value)).toEqual([
		200,
		-0.25,
		255,
		null,
	]);
});

test("tools and MIDs under 128 are no modules", () => {
	expect(hear("AC 00 C2", "B4 00 C2", "45 C2 02 5B 24").modules).toEqual([]);
});

test("a message cut anywhere gives no code that the whole one lacks", () => {
	const record = fc.tuple(fc.integer({ min: 1, max: 255 }), fc.nat(127), fc.option(fc.nat(255)));
	fc.assert(
		fc.property(fc.array(record, { minLength: 1, maxLength: 6 }), fc.nat(), (records, cut) => {
			const bytes = records.flatMap(([number, flags, count]) =>
				count === null ? [number, flags] : [number, flags | 128, count],
			);
			const data = [128, 194, bytes.length, ...bytes];
			expect(hear({ data }).codes.length).toBeGreaterThan(0);
			expect(hear({ data: data.slice(0, cut % data.length) }).codes).toEqual([]);
		}),
	);
});

test("random messages never crash it or give a code out of range", () => {
	const byte = fc.oneof(fc.constantFrom(0, 1, 2, 3, 44, 172, 192, 194, 196, 197, 198, 243, 255), fc.nat(255));
	const message = fc
		.tuple(fc.constantFrom(128, 136, 172, 3), fc.array(byte, { maxLength: 24, size: "max" }))
		.map(([mid, rest]) => ({ data: [mid, ...rest] }));
	fc.assert(
		fc.property(fc.array(message, { maxLength: 60, size: "max" }), (messages) => {
			expect(hear(messages).codes.filter(({ pid, sid, fmi }) => !((pid ?? sid) < 512 && fmi < 16))).toEqual(
				[],
			);
		}),
	);
});
