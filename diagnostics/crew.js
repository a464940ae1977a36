import { CHANNELS } from "../adapters/channels.js";
import { ignoreLinkLoss } from "../utils/problem.js";
import { detect } from "./detect.js";
import { keepWatch } from "./keepWatch.js";
import { createLiveVisits } from "./liveVisits.js";
import { createChannel } from "./talk/channel.js";
import { createJ1708Talker } from "./talk/j1708Talker.js";
import { createJ1939Talker } from "./talk/j1939Talker.js";

/**
 * The channels of one connection: finds those with traffic, reads each at once, and then keeps watch on it.
 * A reconnect gets a new crew, which listens before it talks like the first.
 */
export const startCrew = ({ transport, clock, listener, knownRates, wishes, onProgress }) => {
	const available = CHANNELS.filter((name) => transport.channelStates()[name].available);
	const members = available.map((name) => {
		const channel = createChannel({ name, bus: listener.buses[name], transport, clock });
		const talker = (name === "J1708" ? createJ1708Talker : createJ1939Talker)(channel);
		return { channel, talker, visits: createLiveVisits(talker), heard: false };
	});
	for (const name of CHANNELS)
		onProgress(name, { state: available.includes(name) ? "waiting" : "absent", bitRate: null });

	const startedAt = clock.now();
	const onHeard = async (channel) => {
		const member = members.find((each) => each.channel === channel);
		const noteProblem = (error) =>
			error.kind === "lost" || onProgress(channel.name, { state: "present", problem: error.message });
		member.heard = true;
		try {
			await channel.job(() => member.talker.readAll(startedAt));
			onProgress(channel.name, { state: "present" });
			const onQuiet = (quiet) => onProgress(channel.name, { state: "present", quiet });
			keepWatch(member.talker, member.visits, { wishes, onQuiet }).catch(noteProblem);
		} catch (error) {
			noteProblem(error);
		}
	};

	const channels = members.map(({ channel }) => channel);
	return {
		/** Resolves once every channel has been read or found silent, or the link is lost. */
		ready: detect(channels, clock, { knownRates, onProgress, onHeard }).catch(ignoreLinkLoss),
		talkers: () => members.filter(({ heard }) => heard).map(({ talker }) => talker),
		visitGapMs: ({ module, parameter }) =>
			members.find(({ channel }) => channel.bus.protocol === module.protocol)?.visits.gapMs(parameter.id) ??
			0,
		stop: () => channels.forEach((channel) => channel.stop()),
	};
};
