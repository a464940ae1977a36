import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";
import { EMPTY_RECORD } from "../diagnostics/record.js";
import { ABORT_WARNING } from "../diagnostics/wording.js";
import { selectVinOwner, vehicleDeleted } from "./vehicles.js";

/**
 * @typedef {import("../diagnostics/record.js").SessionRecord & {
 *   id: string, vehicleId: string, adapterId: string, demo: boolean, notes: string,
 *   state: "detecting" | "active" | "ended" | "failed", startedAt: number, updatedAt: number, endedAt: ?number,
 *   endedBy: ?("user" | "link" | "app"), vinAccepted: boolean,
 *   reports: { createdAt: number, sections: string[], filePath: string }[] }} Session
 */

const abortIfRunning = (run, endedAt) =>
	run.state === "running"
		? { ...run, state: "aborted", endedAt, message: `The app was closed. ${ABORT_WARNING}` }
		: run;

/** The fields that close a session. One that found nothing has failed. */
export const ending = (session, endedBy, endedAt) => ({
	state: session.modules.length ? "ended" : "failed",
	endedAt,
	endedBy,
	runs: session.runs.map((run) => abortIfRunning(run, endedAt)),
});

/** Sessions as loaded, with any that the app was killed in closed at its last change. */
export const closeInterrupted = (sessions) => {
	const open = Object.values(sessions).filter(({ endedAt }) => endedAt === null);
	const closed = open.map((session) => [
		session.id,
		{ ...session, ...ending(session, "app", session.updatedAt) },
	]);
	return { ...sessions, ...Object.fromEntries(closed) };
};

const slice = createSlice({
	name: "sessions",
	initialState: {},
	reducers: {
		sessionStarted: {
			prepare: (fields) => ({
				payload: { ...fields, id: nanoid(), startedAt: Date.now(), updatedAt: Date.now() },
			}),
			reducer: (sessions, { payload }) => {
				const blank = {
					state: "detecting",
					endedAt: null,
					endedBy: null,
					notes: "",
					vinAccepted: false,
					reports: [],
				};
				sessions[payload.id] = { ...EMPTY_RECORD, ...blank, ...payload };
			},
		},
		/** Changes the given fields. A session that has been deleted stays deleted. */
		sessionChanged: {
			prepare: (id, fields) => ({ payload: { ...fields, id, updatedAt: Date.now() } }),
			reducer: (sessions, { payload }) => {
				if (payload.id in sessions) Object.assign(sessions[payload.id], payload);
			},
		},
		sessionDeleted: (sessions, { payload: id }) => {
			delete sessions[id];
		},
	},
	extraReducers: (builder) =>
		builder.addCase(vehicleDeleted, (sessions, { payload: vehicleId }) => {
			for (const session of Object.values(sessions))
				if (session.vehicleId === vehicleId) delete sessions[session.id];
		}),
});

export const sessionsReducer = slice.reducer;
export const { sessionStarted, sessionChanged, sessionDeleted } = slice.actions;

const newestFirst = createSelector([(state) => state.sessions], (sessions) =>
	Object.values(sessions).sort((a, b) => b.startedAt - a.startedAt),
);

/** One vehicle's sessions, or all if `vehicleId` is left out, newest first. */
export const selectSessions = createSelector(
	[newestFirst, (_state, vehicleId) => vehicleId],
	(sessions, vehicleId) =>
		vehicleId ? sessions.filter((session) => session.vehicleId === vehicleId) : sessions,
);

/** Whether the truck's VIN speaks against the vehicle that the session is filed under. */
export const selectVinDiffers = (state, { vin, vinAccepted, vehicleId }) => {
	const filed = state.vehicles[vehicleId]?.vin;
	return Boolean(vin && !vinAccepted && filed !== vin && (filed || selectVinOwner(state, vin)));
};

/** The vehicle's earlier sessions in which the same module had the same code. */
export const earlierSightings = (sessions, session, module, code) =>
	sessions.filter(
		(other) =>
			other.startedAt < session.startedAt &&
			other.demo === session.demo &&
			other.modules.some(
				({ address, codes }) => address === module.address && codes.some(({ id }) => id === code.id),
			),
	);
