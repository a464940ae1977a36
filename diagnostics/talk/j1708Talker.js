import { PASS_ALL } from "../../adapters/channels.js";
import { clearAllMessage, PID, requestMessage } from "../../protocols/j1708/messages.js";
import { answeredSince, brokenSince, closeList, LISTS, verdictSince } from "../listen/knowledge.js";

// At 9600 bit/s an answer of low priority waits its turn for a good while.
const QUIET_MS = 350;
const WHOLE_LIST_MS = 1100;
const LONGEST_ANSWER_MS = 6000;
const BETWEEN_MESSAGES_MS = 30;
const MOST_TRIES = 3;

/** @returns {import("./j1939Talker.js").Talker} */
export const createJ1708Talker = (channel) => {
	const { bus, clock } = channel;
	bus.talker = { reply: channel.reply };

	const rest = () => channel.tune(PASS_ALL);

	const sendAll = async (messages) => {
		await rest();
		for (const message of messages) {
			await channel.send(message);
			await channel.pause(BETWEEN_MESSAGES_MS);
		}
	};

	/** Asks these modules, or everyone if null, and waits until no long answer is still arriving. */
	const ask = async (pid, modules) => {
		if (modules?.length === 0) return;
		await sendAll(modules?.map(({ address }) => requestMessage(pid, address)) ?? [requestMessage(pid)]);
		let quietSince = clock.now();
		await channel.waitFor(() => {
			if (bus.underWay(clock.now()).length) quietSince = clock.now();
			return clock.now() - quietSince >= QUIET_MS;
		}, LONGEST_ANSWER_MS);
	};

	// A broadcast cannot be told from an answer, so every module is also asked by name, and all that it sends in the
	// meantime is taken together as its list.
	const readCodes = async (_since, only) => {
		let asked = only;
		for (let tries = 0; tries < MOST_TRIES && asked?.length !== 0; tries++) {
			const since = clock.now();
			if (!asked) await ask(PID.faults, null);
			const modules = asked ?? [...bus.modules];
			await ask(PID.faults, modules);
			await channel.pause(since + WHOLE_LIST_MS - clock.now());
			asked = modules.filter(
				(module) => brokenSince(module, PID.faults, since) || bus.unfinishedSince(module.address, since),
			);
			for (const module of modules.filter(
				(each) => answeredSince(each, PID.faults, since) && !asked.includes(each),
			))
				for (const list of LISTS) closeList(module, list, (entry) => entry.listedAt[list] >= since, since);
			bus.onChange();
		}
	};

	return {
		channel,
		clearKeys: { active: PID.clear, previous: PID.clear },
		clearsEveryoneAtOnce: false,
		rest,
		readCodes,
		readAll: async (since, only) => {
			await readCodes(since, only);
			const known = bus.modules.length;
			for (const pid of [PID.component, PID.software, PID.vin]) {
				if (!only) await ask(pid, null);
				const owing = (only ?? bus.modules).filter((module) => !answeredSince(module, pid, since));
				if (pid !== PID.vin || !bus.modules.some(({ vin }) => vin)) await ask(pid, owing);
			}
			if (!only) await readCodes(since, bus.modules.slice(known));
		},
		erase: async (_lists, modules) => {
			const since = clock.now();
			const asked = modules ?? bus.modules;
			await sendAll(asked.map(({ address }) => clearAllMessage(address)));
			await channel.waitFor(() => asked.every((module) => verdictSince(module, PID.clear, since)), QUIET_MS);
		},
		requestValue: (pid) => ask(pid, null),
	};
};
