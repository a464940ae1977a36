import { LARGEST_ID } from "../adapters/channels.js";
import { hexBytes, hexNumber } from "../utils/hex.js";
import { Problem } from "../utils/problem.js";

const LONGEST_LINE = 2000;
const CHANNEL_NAMES = { can0: "CAN1", can1: "CAN2", can2: "CAN3", j1708: "J1708" };
const EXAMPLE = "(1600000000.000000) can0 18FECA00#04FF6E000305FFFF";

// Sticky, so that it reads each line in place. \s covers a byte-order mark and a CR.
const LINE = /[^\S\n]*\( *(\d+(?:\.\d*)?) *\)[ \t]+(\w+)[ \t]+(\S+)(?:[ \t]+[RT])?[^\S\n]*\n/iy;
// 11-bit, remote, error and CAN FD frames are sound, but they are not J1939.
const OTHER_CAN_FRAME = /^([0-9a-f]{3}#|[0-9a-f]{8}#[r#]|[23][0-9a-f]{7}#)/i;

const readCanFrame = (text) => {
	const id = hexNumber(text, 0, 8);
	const data = text[8] === "#" && text.length <= 25 && hexBytes(text, 9);
	return data && id >= 0 && id <= LARGEST_ID ? { id, data } : null;
};

const readJ1708Frame = (text) => {
	const data = hexBytes(text);
	return data && { data };
};

/**
 * Reads a `candump -l` recording, fed in pieces of any size, and calls `onFrame(channel, frame, milliseconds)`.
 * A damaged frame is skipped. A line that is not of the format at all throws a Problem that names it.
 */
export const createRecordingReader = (onFrame) => {
	const damaged = { count: 0, firstLine: null };
	let rest = "";
	let lineNumber = 0;
	let soundLines = 0;
	let lastBus, channel;

	const refuse = (number, reason) => new Problem("badRecording", `Line ${number} ${reason}`);
	const notARecording = (number) =>
		refuse(number, `is not a line of a recording. Expected a line such as: ${EXAMPLE}`);

	const skipDamaged = () => {
		damaged.count++;
		damaged.firstLine ??= lineNumber;
	};

	const takeLine = (seconds, bus, payload) => {
		if (bus !== lastBus) {
			channel = CHANNEL_NAMES[bus.toLowerCase().replace(/^(v|sl)can/, "can")];
			if (!channel) throw refuse(lineNumber, `names the bus "${bus}". Expected can0, can1, can2 or j1708.`);
			lastBus = bus;
		}
		const frame = channel === "J1708" ? readJ1708Frame(payload) : readCanFrame(payload);
		if (!frame && !OTHER_CAN_FRAME.test(payload)) return skipDamaged();
		soundLines++;
		if (frame) onFrame(channel, frame, seconds * 1000);
	};

	const feed = (piece) => {
		const text = rest + piece;
		let start = 0;
		for (let end = text.indexOf("\n"); end >= 0; end = text.indexOf("\n", start)) {
			lineNumber++;
			LINE.lastIndex = start;
			const match = LINE.exec(text);
			if (match) takeLine(match[1], match[2], match[3]);
			else {
				const line = text.slice(start, end).trim();
				if (line.startsWith("(")) skipDamaged();
				else if (line) throw notARecording(lineNumber);
			}
			start = end + 1;
		}
		rest = text.slice(start);
		if (rest.length > LONGEST_LINE) throw notARecording(lineNumber + 1);
	};

	return {
		feed,
		/** @returns {{ count: number, firstLine: ?number }} the damaged lines that were skipped */
		end: () => {
			feed("\n");
			if (soundLines) return damaged;
			throw damaged.count
				? notARecording(damaged.firstLine)
				: new Problem("badRecording", "The recording is empty.");
		},
	};
};
