import { every } from "../../utils/clock.js";

/** Bluetooth links, as notifications of `pieceBytes`, `pieces` at a time, every `intervalMs`. */
export const LINKS = {
	// About 100 frames a second.
	slow: { pieceBytes: 20, pieces: 4, intervalMs: 30 },
	fast: { pieceBytes: 244, pieces: 3, intervalMs: 15 },
};

/** An adapter's output queue, drained at the link's pace and cut wherever a notification ends. */
export const createSerialOut = (clock, { pieceBytes, pieces, intervalMs }) => {
	let queued = "";
	let onText = () => {};
	const stop = every(clock, intervalMs, () => {
		for (let sent = 0; sent < pieces && queued; sent++) {
			const piece = queued.slice(0, pieceBytes);
			queued = queued.slice(pieceBytes);
			onText(piece);
		}
	});
	return {
		put: (text) => (queued += text),
		backlog: () => queued.length,
		listen: (listener) => (onText = listener),
		stop,
	};
};
