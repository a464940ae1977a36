import { PASS_ALL } from "../adapters/channels.js";
import { familyOf } from "../catalog/names.js";
import { CARRIERS } from "../catalog/parameters.js";
import { onlyPgn, pgnBlock } from "./talk/filters.js";

const FAST_PERIOD_MS = 50;
const LONGEST_DWELL_MS = 1000;
const DWELL_MARGIN_MS = 100;
const UNPINNED_GAP_MS = 4000;
const UNHEARD_GAP_MS = 20000;
const LEAST_REQUEST_GAP_MS = 1000;
const ALWAYS_PINNED = ["spn190"];

/** A visit is one request, or one spell of listening behind a filter that a poor link can carry. */
const planVisits = (family) => {
	const visits = new Map();
	for (const [carrier, parameters] of CARRIERS[family]) {
		const { periodMs } = parameters[0];
		if (periodMs && family === "J1708") continue;
		const filter = periodMs && (periodMs <= FAST_PERIOD_MS ? onlyPgn : pgnBlock)(carrier);
		const visit = visits.get(filter ?? carrier) ?? {
			filter,
			periods: new Map(),
			ids: [],
			at: -Infinity,
			gapMs: 0,
		};
		visit.periods.set(carrier, periodMs);
		visit.ids.push(...parameters.map(({ id }) => id));
		visits.set(filter ?? carrier, visit);
	}
	return [...visits.values()];
};

/**
 * Keeps one channel's values coming. While the link can carry the whole bus, it only requests what is not broadcast.
 * Otherwise it also takes turns through narrow filters, most overdue first, which favours pinned values.
 */
export const createLiveVisits = (talker) => {
	const { channel } = talker;
	const { bus, clock } = channel;
	const visits = planVisits(familyOf(bus.protocol));
	const hearsAll = () => !channel.overruns(PASS_ALL);

	const kept = ({ periods }) =>
		bus.modules.flatMap(({ values }) =>
			[...periods]
				.filter(([carrier, ms]) => values.has(carrier) && ms <= LONGEST_DWELL_MS)
				.map(([carrier]) => values.get(carrier)),
		);

	const wantedGapMs = (visit, { pollMs, pinned }) => {
		if (visit.at > -Infinity && !kept(visit).length) return UNHEARD_GAP_MS;
		if (![...ALWAYS_PINNED, ...pinned].some((id) => visit.ids.includes(id))) return UNPINNED_GAP_MS;
		return visit.filter ? pollMs : Math.max(pollMs, LEAST_REQUEST_GAP_MS);
	};

	const listen = async (visit, isFirst) => {
		await channel.tune(visit.filter);
		const since = clock.now();
		const expected = isFirst ? [] : kept(visit);
		const dwellMs = Math.min(LONGEST_DWELL_MS, Math.max(...visit.periods.values())) + DWELL_MARGIN_MS;
		await channel.waitFor(() => expected.length && expected.every(({ at }) => at >= since), dwellMs);
	};

	return {
		hearsAll,
		/** Makes the most overdue visit. Resolves to false if none is due. */
		step: async (wishes) => {
			if (hearsAll()) await channel.tune(PASS_ALL);
			const overdue = (visit) => (clock.now() - visit.at) / wantedGapMs(visit, wishes);
			const due = visits.filter((visit) => !(visit.filter && hearsAll()) && overdue(visit) >= 1);
			if (!due.length) return false;
			const visit = due.reduce((most, each) => (overdue(each) > overdue(most) ? each : most));
			const isFirst = visit.at === -Infinity;
			visit.gapMs = isFirst ? UNPINNED_GAP_MS : Math.min(UNHEARD_GAP_MS, clock.now() - visit.at);
			visit.at = clock.now();
			await (visit.filter
				? listen(visit, isFirst)
				: talker.requestValue([...visit.periods.keys()][0], hearsAll()));
			return true;
		},
		gapMs: (parameterId) => visits.find(({ ids }) => ids.includes(parameterId))?.gapMs ?? 0,
	};
};
