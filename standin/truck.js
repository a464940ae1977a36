import { createNanoEvents } from "nanoevents";
import { every } from "../utils/clock.js";
import { startJ1708Module } from "./j1708Module.js";
import { startJ1939Module } from "./j1939Module.js";

/**
 * @typedef {object} ModuleScript
 * @property {number} address J1939 address or J1708 MID
 * @property {string} [component] "make*model*serial*unit"; likewise `software` and `vin`
 * @property {object[]} [active] codes: `spn`, `pid` or `sid`, `fmi`, and perhaps `count`, `lamps` and `returns`
 * @property {?object[]} [stored] null if the module does not offer them
 * @property {Record<string, number>} [values] by parameter id
 * @property {{ active?: string, stored?: string }} [clears] "accept", "quiet", "addressed", "refuse" or "ignore"
 * @property {number} [busy] how many clears it first answers with Busy
 * @property {boolean} [mute] it sends values but never codes
 * @property {boolean} [addressedOnly] it answers only when asked by address
 * @property {number} [answerMs]
 * @property {"obey" | "refuse"} [service]
 *
 * @typedef {Record<string, { bitRate: number, modules: ModuleScript[] }>} TruckScript by channel
 */

const startBus = (channel, { bitRate, modules }, clock, whileOn) => {
	const wire = createNanoEvents();
	const bus = {
		bitRate,
		emit: (frame) => wire.emit("frame", frame),
		after: (ms, run) => clock.setTimeout(whileOn(run), ms),
		every: (ms, run, firstMs) => {
			wire.on("off", every(clock, ms, run, firstMs));
		},
		/** Hears what the truck sends. */
		listen: (onFrame) => wire.on("frame", onFrame),
		/** Gives the truck a frame from a tool. */
		send: (frame) => receivers.forEach((receive) => receive(frame)),
		stop: () => wire.emit("off"),
	};
	const startModule = channel === "J1708" ? startJ1708Module : startJ1939Module;
	const receivers = modules.map((script) => startModule(script, bus));
	return bus;
};

/** Turns a scripted truck's key on. @param {TruckScript} script */
export const startTruck = (script, clock) => {
	let keyOn = true;
	const whileOn = (run) => () => keyOn && run();
	const buses = Object.fromEntries(
		Object.entries(script).map(([channel, bus]) => [channel, startBus(channel, bus, clock, whileOn)]),
	);
	return {
		buses,
		stop: () => {
			keyOn = false;
			Object.values(buses).forEach((bus) => bus.stop());
		},
	};
};
