import { CAN_CHANNELS } from "../../adapters/channels.js";
import { createJ1708Bus } from "./j1708Bus.js";
import { createJ1939Bus } from "./j1939Bus.js";

/** The one place where frames become knowledge, for a live truck and a replay alike. */
export const createListener = (now, onChange = () => {}) => {
	const buses = {
		...Object.fromEntries(CAN_CHANNELS.map((channel) => [channel, createJ1939Bus(channel, onChange)])),
		J1708: createJ1708Bus(onChange),
	};
	return {
		buses,
		take: (channel, frame) => buses[channel].take(frame, now()),
		gap: (channel) => buses[channel].gap(),
		/** Every module heard, by channel and then address. */
		modules: () =>
			Object.values(buses).flatMap((bus) => [...bus.modules].sort((a, b) => a.address - b.address)),
		protocols: () =>
			Object.values(buses)
				.filter((bus) => bus.frames > 0)
				.map((bus) => bus.protocol),
	};
};
