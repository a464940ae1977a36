export const PID = {
	request: 0,
	lamps: 44,
	requestOne: 128,
	section: 192,
	faults: 194,
	clear: 195,
	clearReply: 196,
	transferControl: 197,
	transferData: 198,
	unit: 233,
	software: 234,
	vin: 237,
	component: 243,
};

export const FIRST_J1587_MID = 128;
export const OWN_MID = 172;
export const TOOL_MIDS = [OWN_MID, 180];
export const SECOND_PAGE = 256;

const MAKER_DATA = 254;
const PAGE_MARK = 255;
// Bits 8-7 of the code character say "all codes"; bit 6 says "standard number".
const CLEAR_ALL = 0xa0;

/** Calls `onParameter(pid, data)` for each whole parameter from `bytes[start]` on. A cut one ends the message. */
export const eachParameter = (bytes, start, onParameter) => {
	const page = bytes[start] === PAGE_MARK ? SECOND_PAGE : 0;
	let at = page ? start + 1 : start;
	while (at < bytes.length && bytes[at] < MAKER_DATA) {
		const pid = bytes[at++];
		const length = pid < 128 ? 1 : pid < 192 ? 2 : bytes[at++];
		if (!(at + length <= bytes.length)) return;
		onParameter(pid + page, bytes.slice(at, at + length));
		at += length;
	}
};

/** A message of ours with one parameter of the kind that carries a count. */
export const countedMessage = (pid, data) => ({ data: [OWN_MID, pid, data.length, ...data] });

/** Asks one module for a first-page PID, or all modules if `mid` is left out. */
export const requestMessage = (pid, mid) => ({
	data: mid === undefined ? [OWN_MID, PID.request, pid] : [OWN_MID, PID.requestOne, pid, mid],
});

export const clearAllMessage = (mid) => countedMessage(PID.clear, [mid, 0, CLEAR_ALL]);

/** Whether a PID 196 says that all codes were cleared. */
export const confirmsClear = (data) => data.length >= 2 && data[1] >> 6 === 2;
