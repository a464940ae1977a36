import { CHANNELS } from "../adapters/channels.js";
import { createRecordingReader } from "./recording.js";

/**
 * A recording as an adapter that only listens. It plays as fast as it is fed, and `now()` is the recording's own time.
 * @returns {{ connector: import("../adapters/transport.js").Connector, now: () => number, feed: Function, end: Function }}
 */
export const createReplay = (name) => {
	const hooks = {};
	let time = 0;

	const reader = createRecordingReader((channel, frame, milliseconds) => {
		time = milliseconds;
		hooks[channel].onFrame(frame);
	});

	const driver = {
		firmware: "Recording",
		halfDuplex: false,
		configure: async () => {},
		send: async () => {},
		stop: () => {},
	};

	return {
		...reader,
		now: () => time,
		connector: {
			scan: async ({ onFound }) => onFound({ id: "replay", name, rssi: null }),
			open: async (_id, { hooksFor }) => {
				for (const channel of CHANNELS) hooks[channel] = hooksFor(channel);
				const drivers = Object.fromEntries(CHANNELS.map((channel) => [channel, driver]));
				return { name, demo: false, drivers, close: () => {} };
			},
		},
	};
};
