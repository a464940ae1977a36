import { littleEndian } from "../utils/hex.js";

const RETURN_MS = 2000;

export const textBytes = (text) => [...text].map((character) => character.charCodeAt(0));

/** A module's codes. One marked `returns` comes back soon after it is erased. */
export const createFaultMemory = (script, bus) => {
	const lists = { active: script.active ?? [], stored: script.stored ?? [] };
	return {
		active: () => lists.active,
		stored: () => lists.stored,
		lamps: () => [...new Set(lists.active.flatMap(({ lamps = [] }) => lamps))],
		erase: (list) => {
			const returning = lists[list].filter((code) => code.returns);
			lists[list] = [];
			if (returning.length)
				bus.after(RETURN_MS, () => (lists[list] = returning.map((code) => ({ ...code, count: 1 }))));
		},
	};
};

/** One message's data, from values by parameter id. Null if the module has none of its parameters. */
export const encodeValues = (parameters, values) => {
	const present = parameters?.filter(({ id }) => id in values) ?? [];
	if (!present.length) return null;
	const data = Array(
		Math.ceil(Math.max(...parameters.map(({ startBit, bits }) => startBit + bits)) / 8),
	).fill(0xff);
	for (const { id, startBit, bits, scale, offset } of present) {
		const raw = Math.round((values[id] - offset) / scale);
		const [byte, shift] = [startBit >> 3, startBit & 7];
		if (bits < 8) data[byte] &= ~((~raw & (2 ** bits - 1)) << shift);
		else data.splice(byte, bits / 8, ...littleEndian(raw >>> 0, bits / 8));
	}
	return data;
};
