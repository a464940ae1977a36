import { PASS_ALL } from "../../adapters/channels.js";
import { isEngine } from "../../catalog/names.js";
import { PGN } from "../../protocols/j1939/frames.js";
import { answeredSince, brokenSince, verdictSince } from "../listen/knowledge.js";
import { USUAL } from "./filters.js";
import { hasReplied } from "./j1939Requests.js";

export const CODE_PGNS = [PGN.dm1, PGN.dm2];
export const IDENTITY_PGNS = [PGN.component, PGN.software, PGN.vin];

const MOST_PASSES = 4;
const CENSUS_MS = 120;
const SLOW_ANSWER_MS = 850;
// Near what a poor link carries. From here on it may be dropping lines without a sign.
const HEAVY_FRAMES_PER_S = 60;

/**
 * Gets each module's answer to `pgns`, newer than `since`: first by asking everyone, then by address, and again
 * while there are signs that something was lost. `only` skips asking everyone. `census` also looks for modules that
 * answer nothing, so that they can be named.
 */
export const readJ1939 = async (channel, requests, { pgns, since, only = null, census = false }) => {
	const { bus, clock } = channel;

	const worthAsking = (module, pgn) => {
		if (CODE_PGNS.includes(pgn) || brokenSince(module, pgn, since)) return true;
		if (pgn === PGN.vin) return isEngine(module) && !bus.modules.some(({ vin }) => vin);
		return CODE_PGNS.some((list) => hasReplied(module, list, since));
	};
	const owing = (pgn) =>
		(only ?? bus.modules).filter((module) => !hasReplied(module, pgn, since) && worthAsking(module, pgn));
	const listsMissing = () => CODE_PGNS.some((pgn) => owing(pgn).length);
	const hadTrouble = (time) =>
		pgns.some((pgn) =>
			owing(pgn).some(
				(module) => brokenSince(module, pgn, time) || verdictSince(module, pgn, time) === "busy",
			),
		);

	const takeCensus = async () => {
		await requests.exchange(PGN.addressClaim, null, requests.restingFilter());
		if (channel.overruns(PASS_ALL)) return;
		await channel.tune(PASS_ALL);
		await channel.pause(CENSUS_MS);
	};

	/** An adapter can restart without a word. Then even a module that answered before is not heard. */
	const hasGoneDeaf = async (time) => {
		if (bus.heardAt >= time || !pgns.some((pgn) => owing(pgn).length)) return false;
		const witness = bus.modules.find((module) => answeredSince(module, PGN.dm1, -Infinity));
		if (witness) await requests.ask(PGN.dm1, [witness]);
		if (bus.heardAt >= time) return false;
		channel.distrustSettings();
		return true;
	};

	let askEveryone = !only;
	let narrow = false;
	let triedAgainDeaf = false;
	for (let pass = 1; pass <= MOST_PASSES; pass++) {
		await channel.tune(requests.restingFilter());
		await requests.holdAddress();
		const start = {
			time: clock.now(),
			frames: bus.frames,
			losses: channel.losses(),
			wide: !channel.overruns(USUAL),
		};
		const lostSome = () => channel.losses() > start.losses;
		// The first overrun changes how we ask, so the pass starts over at once.
		const mustRestart = () => start.wide && channel.overruns(USUAL) && pass < MOST_PASSES;

		for (const pgn of askEveryone ? pgns : []) if (!mustRestart()) await requests.ask(pgn, null, { narrow });
		if (mustRestart()) continue;
		const heavy =
			!channel.halfDuplex &&
			bus.frames - start.frames > (HEAVY_FRAMES_PER_S * (clock.now() - start.time)) / 1000;
		if (census && askEveryone) await takeCensus();

		const askedAt = clock.now();
		for (const pgn of pgns) if (!mustRestart()) await requests.ask(pgn, owing(pgn), { narrow });
		await channel.tune(requests.restingFilter());
		await channel.waitFor(() => !listsMissing(), askedAt + SLOW_ANSWER_MS - clock.now());
		await channel.finishTransfers();

		const deaf = !triedAgainDeaf && (await hasGoneDeaf(askedAt));
		triedAgainDeaf ||= deaf;
		const inDoubt = !narrow && heavy && (listsMissing() || hadTrouble(start.time));
		narrow ||= inDoubt;
		askEveryone = !only && (lostSome() || deaf);
		if (!lostSome() && !deaf && !inDoubt && !hadTrouble(askedAt)) return;
	}
};
