import { vehicleForm } from "./vehicleForm.js";

const BLANK = {
	label: "Unit",
	vin: "",
	make: "",
	model: "",
	year: "",
	engine: "",
	odometer: "",
	engineHours: "",
};
const parse = (name, text) => vehicleForm.safeParse({ ...BLANK, [name]: text });

test.each([
	["label", ` ${"x".repeat(40)} `, "x".repeat(40)],
	["vin", "1xkydp9x5 kj900101\n", "1XKYDP9X5KJ900101"],
	["vin", "  ", null],
	["year", " 2019", 2019],
	["odometer", "1,123,456.5", 1123456.5],
	["odometer", " 123 456 ", 123456],
	["engineHours", "0", 0],
])("%s takes %j", (name, text, value) => expect(parse(name, text).data[name]).toBe(value));

test.each([
	["label", " ", "label"],
	["label", "x".repeat(41), "at most 40"],
	["vin", "1XKYDP9X5KJ90010O", "without I, O or Q"],
	["year", "19", "four digits"],
	["odometer", "12,5", "such as 123,456"],
	["engineHours", "-3", "as a number"],
])("%s refuses %j", (name, text, words) =>
	expect(parse(name, text).error.issues).toMatchObject([
		{ path: [name], message: expect.stringContaining(words) },
	]),
);
