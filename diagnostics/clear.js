import { Problem } from "../utils/problem.js";
import { ackedVerdict, beforeClear, clearTook, judgeClear } from "./clearOutcome.js";
import { LISTS } from "./listen/knowledge.js";
import { measureMotion } from "./motion.js";
import { isClearCommand } from "./talk/gate.js";

const STANDSTILL_KMH = 2;
// A list that began sooner may have been on its way before the clear.
const FRESH_AFTER_MS = 1000;
const LAST_READ_MS = 4200;
export const REREAD_MS = 5000;

/** Measures motion, and refuses if the truck is moving. */
export const checkStandstill = async (talkers) => {
	const motion = await measureMotion(talkers);
	if (motion.speedKmh > STANDSTILL_KMH)
		throw new Problem("moving", "The truck is moving. Stop before clearing codes.");
	return motion;
};

/** Reads early, to see codes go, and again at the end, to see which come back. */
const readAfresh = async (talker, attempts, onPhase) => {
	const { clock, pause } = talker.channel;
	const erasedAt = clock.now();
	for (const attempt of attempts) attempt.freshFrom = erasedAt + FRESH_AFTER_MS;
	onPhase("reading");
	await talker.rest();
	for (const afterMs of [FRESH_AFTER_MS, LAST_READ_MS]) {
		await pause(erasedAt + afterMs - clock.now());
		await talker.readCodes();
	}
	await pause(erasedAt + REREAD_MS - clock.now());
};

const clearChannel = async (talker, attempts, onPhase) => {
	await talker.erase(LISTS, null);
	await readAfresh(talker, attempts, onPhase);
	if (!talker.clearsEveryoneAtOnce) return;

	const unmoved = (list) =>
		attempts.filter(
			(attempt) => attempt.before.codes.some(({ status }) => status === list) && !clearTook(attempt, list),
		);
	const again = LISTS.map((list) => ({ list, attempts: unmoved(list) })).filter(
		(each) => each.attempts.length,
	);
	if (!again.length) return;
	for (const each of again)
		await talker.erase(
			[each.list],
			each.attempts.map(({ module }) => module),
		);
	await readAfresh(
		talker,
		again.flatMap((each) => each.attempts),
		onPhase,
	);
};

/**
 * The guards and the judging that every kind of clear shares: refuse if moving, save the codes as found, `erase`, and
 * judge by fresh lists, even if the link drops part-way. The clear is kept in `clears`.
 */
const guardedClear = async ({ talkers, clears, clock, save, onPhase }, { title, targets, erase }) => {
	await checkStandstill(talkers);

	const startedAt = clock.now();
	const attempts = targets().map((target) => ({
		...target,
		before: beforeClear(target.module),
		startedAt,
		freshFrom: Infinity,
	}));
	const clear = { title, startedAt, modules: attempts.map(({ before }) => before) };
	clears.push(clear);
	onPhase("saving");
	try {
		await save();
	} catch (error) {
		clears.pop();
		throw new Problem("notSaved", `The codes could not be saved, so nothing was cleared. ${error.message}`);
	}

	onPhase("clearing");
	try {
		await erase(attempts);
	} finally {
		clears[clears.length - 1] = { ...clear, modules: attempts.map(judgeClear) };
	}
};

/** DM11 and DM3 to everyone on J1939, and PID 195 to each J1708 module. */
export const clearAllCodes = (context) => {
	const { talkers, clock, onPhase } = context;
	const targets = () =>
		talkers.flatMap((talker) =>
			talker.channel.bus.modules.map((module) => ({
				talker,
				module,
				verdictFor: ackedVerdict(module, talker, clock.now()),
			})),
		);
	const erase = async (attempts) => {
		const work = (talker) => () =>
			clearChannel(
				talker,
				attempts.filter((attempt) => attempt.talker === talker),
				onPhase,
			);
		const results = await Promise.allSettled(
			talkers.map((talker) => talker.channel.job(work(talker), isClearCommand)),
		);
		const failure = results.find(({ status }) => status === "rejected");
		if (failure) throw failure.reason;
	};
	return guardedClear(context, { title: "Clear codes", targets, erase });
};

/** Clears one module by other means: `send` resolves if the module accepted, and rejects if not. */
export const clearOneModule = (context, { title, talker, module, send }) => {
	let verdict = null;
	const erase = async (attempts) => {
		const failure = await send().then(
			() => null,
			(error) => error,
		);
		verdict = !failure ? "accepted" : failure.kind === "refused" ? "refused" : null;
		// With no reply, the codes may still have gone.
		if (!failure || failure.kind === "timeout")
			await talker.channel.job(() => readAfresh(talker, attempts, context.onPhase));
		if (failure) throw failure;
	};
	return guardedClear(context, { title, targets: () => [{ module, verdictFor: () => verdict }], erase });
};
