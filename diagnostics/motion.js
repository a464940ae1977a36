import { parameterById } from "../catalog/parameters.js";
import { convert } from "../utils/units.js";
import { onlyPgn } from "./talk/filters.js";
import { readingOf } from "./values.js";

const SPEED_MS = 1000;
// Several modules send road speed, each ten times a second, and one of them may be wrong.
const OTHER_SENDERS_MS = 150;
const ENGINE_MS = 250;

const listenFor = async ({ channel }, number, limitMs, lingerMs) => {
	const isCan = channel.name !== "J1708";
	const parameter = parameterById(`${isCan ? "spn" : "pid"}${number}`);
	if (isCan) await channel.tune(onlyPgn(parameter.pgn));
	const since = channel.clock.now();
	const heard = () =>
		channel.bus.modules
			.map((module) => readingOf(module, parameter))
			.filter((reading) => reading?.state === "ok" && reading.at >= since)
			.map(({ value }) => convert(value, parameter.unit, "metric").value);
	if (await channel.waitFor(() => heard().length, limitMs)) await channel.pause(lingerMs);
	return heard();
};

const highest = (values) => (values.length ? Math.max(...values) : null);

/**
 * The highest road and engine speed that any module reports now, each null if none does.
 * @returns {Promise<{ speedKmh: ?number, rpm: ?number }>}
 */
export const measureMotion = async (talkers) => {
	const measure = async (talker) => {
		const rpm = await listenFor(talker, 190, ENGINE_MS, 0);
		const speed = await listenFor(talker, 84, SPEED_MS, OTHER_SENDERS_MS);
		await talker.rest();
		return { rpm, speed };
	};
	const found = await Promise.all(talkers.map((talker) => talker.channel.job(() => measure(talker))));
	return {
		speedKmh: highest(found.flatMap(({ speed }) => speed)),
		rpm: highest(found.flatMap(({ rpm }) => rpm)),
	};
};
