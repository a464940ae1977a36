import { formatElapsed } from "./dates.js";
import { formatQuantity } from "./units.js";

test.each([
	[100, "°C", "imperial", "212 °F"],
	[147, "°F", "metric", "63.89 °C"],
	[24, "psi", "metric", "165.5 kPa"],
	[180, "MPa", "imperial", "26106.8 psi"],
	[1609344, "m", "imperial", "1000 mi"],
	[2.5, "km/L", "imperial", "5.88 mpg"],
	[647.75, "rpm", "metric", "648 rpm"],
	[-1, "", "imperial", "-1"],
])("%d %s in %s is %s", (value, unit, system, text) =>
	expect(formatQuantity(value, unit, system)).toBe(text),
);

test("elapsed time gains hours only when it needs them", () => {
	expect([-5, 249000, 3849000].map(formatElapsed)).toEqual(["00:00", "04:09", "1:04:09"]);
});
