import { sleep, waitUntil } from "../utils/clock.js";
import { startElm } from "./elm.js";
import { startJ1708Lines } from "./j1708Lines.js";
import { splitLines } from "./lines.js";
import { notAnAdapter } from "./problems.js";
import { isVersionLine, readSlcanFrame, startSlcan } from "./slcan.js";

const AFTER_INTERRUPT_MS = 300;
const PROBE_REPLY_MS = 1000;
const LATE_PROMPT_MS = 100;

/**
 * @typedef {object} Pipe one bus's serial line
 * @property {(text: string) => Promise<void>} write rejects once the link is gone
 * @property {(onText: (text: string) => void) => void} listen replaces the earlier listener
 *
 * @typedef {object} PipeSource Bluetooth or TCP
 * @property {import("./transport.js").Connector["scan"]} scan
 * @property {(id: string, hooks: { signal: AbortSignal, onLost: () => void }) =>
 *   Promise<{ name: string, pipes: Record<string, Pipe>, close: () => void }>} open
 */

/** Finds a CAN pipe's dialect. Neither dialect puts anything on the bus for a space or a `V`. */
const probe = async (pipe, clock) => {
	let dialect;
	pipe.listen(
		splitLines("\r\n\x07>", (line, end) => {
			if (end === ">") dialect = startElm;
			else if (isVersionLine(line) || readSlcanFrame(line)) dialect = startSlcan;
		}),
	);
	// The space stops an ELM327 that is monitoring. A strict SLCAN adapter takes it for part of the next command.
	for (const interruptFirst of [true, false, true]) {
		if (interruptFirst) await pipe.write(" ").then(() => sleep(clock, AFTER_INTERRUPT_MS));
		dialect = null;
		await pipe.write("V\r");
		if (!(await waitUntil(clock, () => dialect, PROBE_REPLY_MS))) continue;
		// That prompt may have been the interrupt's, with the one for `V` still to come.
		if (dialect === startElm) await sleep(clock, LATE_PROMPT_MS);
		return dialect;
	}
	throw notAnAdapter();
};

/**
 * Real adapters: joins a source's pipes, each in its own dialect.
 * @param {PipeSource} source
 * @returns {import("./transport.js").Connector}
 */
export const pipeConnector = (source, clock) => ({
	scan: source.scan,
	open: async (id, { signal, onLost, hooksFor }) => {
		const { name, pipes, close } = await source.open(id, { signal, onLost });
		const start = async (channel, pipe) =>
			channel === "J1708"
				? startJ1708Lines(pipe, hooksFor(channel))
				: (await probe(pipe, clock))(pipe, clock, hooksFor(channel));
		try {
			const started = Object.entries(pipes).map(async ([channel, pipe]) => [
				channel,
				await start(channel, pipe),
			]);
			return { name, demo: false, drivers: Object.fromEntries(await Promise.all(started)), close };
		} catch (error) {
			close();
			throw error;
		}
	},
});
