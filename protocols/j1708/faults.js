import { bytesToHex } from "../../utils/hex.js";
import { SECOND_PAGE } from "./messages.js";

const HAS_COUNT = 0x80;
const INACTIVE = 0x40;
const FIRST_PAGE = 0x20;
const IS_SID = 0x10;

/**
 * The records of a PID 194. `whole` is false if it ends inside a record, so that it cannot be the full list.
 * @returns {{ active: object[], inactive: object[], whole: boolean }}
 */
export const readFaultRecords = (data) => {
	const records = { active: [], inactive: [], whole: true };
	for (let at = 0; at < data.length;) {
		const flags = data[at + 1];
		const length = flags & HAS_COUNT ? 3 : 2;
		if (at + length > data.length) return { ...records, whole: false };
		const isPadding = data[at] === 0 && flags === 0;
		if (!isPadding)
			records[flags & INACTIVE ? "inactive" : "active"].push({
				[flags & IS_SID ? "sid" : "pid"]: data[at] + (flags & FIRST_PAGE ? 0 : SECOND_PAGE),
				fmi: flags & 15,
				occurrence: length === 3 ? data[at + 2] : null,
				raw: bytesToHex(data.slice(at, at + length), " "),
			});
		at += length;
	}
	return records;
};

/** PID 44. J1587 has no MIL. */
export const readLamps = (byte) => {
	const lamp = (shift) => (((byte >> shift) & 3) === 1 ? "on" : "off");
	return { mil: "off", redStop: lamp(0), amberWarn: lamp(2), protect: lamp(4) };
};
