import { z } from "zod";
import { isVin, tidyVin } from "./vin.js";

const orNull = (text) => text || null;
const optionalText = (name) =>
	z.string().trim().max(40, `${name} can have at most 40 characters.`).transform(orNull);

// A comma or space may only group thousands: "12,5" could mean 12.5 or 125, so it is refused.
const AMOUNT = /^(\d{1,8}|\d{1,3}([, ]\d{3}){1,2})(\.\d{1,3})?$/;
const optionalAmount = (message) =>
	z
		.string()
		.trim()
		.refine((text) => !text || AMOUNT.test(text), message)
		.transform((text) => (text ? Number(text.replace(/[, ]/g, "")) : null));

/** Turns the vehicle form's typed text into a vehicle's fields. */
export const vehicleForm = z.object({
	label: z
		.string()
		.trim()
		.min(1, "Give the vehicle a label.")
		.max(40, "The label can have at most 40 characters."),
	vin: z
		.string()
		.transform(tidyVin)
		.refine((vin) => !vin || isVin(vin), "A VIN has exactly 17 letters and digits, without I, O or Q.")
		.transform(orNull),
	make: optionalText("The make"),
	model: optionalText("The model"),
	year: z
		.string()
		.trim()
		.regex(/^((19|20)\d\d)?$/, "Enter the year as four digits, such as 2019.")
		.transform((text) => (text ? Number(text) : null)),
	engine: z.string().transform(orNull),
	odometer: optionalAmount("Enter the odometer as a number, such as 123,456 or 123456.7."),
	engineHours: optionalAmount("Enter the hours as a number, such as 12,345 or 12345.6."),
});
