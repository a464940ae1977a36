import { format } from "date-fns/format";
import { buildReport } from "../report/report.js";
import { deleteAllFiles, deleteFolder, writeFile } from "../services/files";
import { saveNow } from "./openStore.js";
import { selectSessions, sessionChanged, sessionDeleted } from "./sessions.js";
import { selectSettings } from "./settings.js";
import { selectVehicle, vehicleDeleted } from "./vehicles.js";

// Actions that touch both records and report files. Files are written before their record and deleted before it, and a
// session's files share a folder, so a cut at any point leaves no file that a later delete would miss.

const folderOf = (sessionId) => `reports/${sessionId}`;

/** Resolves to the new file's path below the documents folder. */
export const makeReport = (sessionId, sections) => async (dispatch, getState) => {
	const state = getState();
	const session = state.sessions[sessionId];
	const vehicle = selectVehicle(state, session.vehicleId);
	const createdAt = Date.now();
	const words = [
		"Report",
		...(vehicle.label.match(/[A-Za-z0-9]+/g) ?? []),
		format(createdAt, "yyyy-MM-dd"),
		session.reports.length + 1,
	];
	const filePath = `${folderOf(sessionId)}/${words.join("-")}.html`;
	await writeFile(
		filePath,
		buildReport({ session, vehicle, sections, units: selectSettings(state).units, createdAt }),
	);
	dispatch(sessionChanged(sessionId, { reports: [...session.reports, { createdAt, sections, filePath }] }));
	return filePath;
};

export const deleteSession = (id) => async (dispatch) => {
	await deleteFolder(folderOf(id));
	dispatch(sessionDeleted(id));
	await dispatch(saveNow());
};

export const deleteVehicle = (id) => async (dispatch, getState) => {
	for (const session of selectSessions(getState(), id)) await deleteFolder(folderOf(session.id));
	dispatch(vehicleDeleted(id));
	await dispatch(saveNow());
};

export const deleteAllData = () => async (_dispatch, _getState, storage) => {
	await deleteAllFiles();
	await storage.wipe();
};
