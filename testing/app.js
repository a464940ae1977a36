import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { getNetworkStateAsync } from "expo-network";
import { printAsync } from "expo-print";
import { isAvailableAsync } from "expo-sharing";
import { View } from "react-native";
import { App } from "../App.js";
import { systemClock } from "../utils/clock.js";
import { startRig } from "./emulators/rig.js";
import { GATT, radio } from "./fakeBluetooth.js";
import { database } from "./fakeDatabase.js";

const STEP_MS = 100;

// The drop-down opens only once it has been measured.
View.prototype.measureInWindow = (callback) => callback(0, 0, 300, 40);

beforeEach(() => {
	jest.useFakeTimers({ now: new Date(2026, 0, 5, 9, 30) });
	jest.clearAllMocks();
	database.rows.clear();
	radio.reset(systemClock);
	new Directory(Paths.document).list().forEach((entry) => entry.delete());
	getNetworkStateAsync.mockResolvedValue({ isConnected: true });
	isAvailableAsync.mockResolvedValue(true);
	printAsync.mockResolvedValue();
});

afterEach(() => jest.clearAllTimers());

export const wait = async (ms) => {
	for (let passed = 0; passed < ms; passed += STEP_MS)
		await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP_MS, ms)));
};

const until = async (find, limitMs = 20000) => {
	for (let passed = 0; passed < limitMs; passed += 2 * STEP_MS) {
		try {
			return find().at(-1);
		} catch {
			await wait(2 * STEP_MS);
		}
	}
	return find().at(-1);
};

/** Lets time pass until the text is on screen. */
export const see = (text, limitMs) => until(() => screen.getAllByText(text), limitMs);

export const shows = (text) => screen.queryAllByText(text).length > 0;

export const tap = async (name, role = "button") => {
	const control = await until(() => screen.getAllByRole(role, { name, disabled: false }));
	fireEvent.press(control);
	await wait(STEP_MS);
};

export const type = (label, text) =>
	act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Goes back one screen, as the native header's button or a swipe does. */
export const goBack = async () => {
	const top = screen.UNSAFE_root.findAll((node) => node.type === "RNSScreen").at(-1);
	act(() => top.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
	await wait(STEP_MS);
};

export const startApp = async (rows = []) => {
	rows.forEach((row) => database.rows.set(...row));
	render(<App />);
	await wait(STEP_MS);
};

/** Kills the app, with no chance to tidy up, and starts it on what was stored. */
export const restartApp = async () => {
	const rows = [...database.rows];
	await act(async () => screen.unmount());
	jest.clearAllTimers();
	await wait(STEP_MS);
	database.rows.clear();
	await startApp(rows);
};

/** Puts a WiCAN on the air, plugged into a scripted truck. */
export const plugInWican = (truck) => {
	const device = {
		id: "AA:BB",
		name: "WiC_1a2b",
		gatt: GATT.wican,
		mtu: 247,
		rig: startRig(systemClock, { truck, dialects: { CAN1: "slcan" } }),
	};
	radio.devices.push(device);
	return device;
};

/** From Home to Protocol detection, adding a vehicle on the way. */
export const startDetection = async (adapterName, fields = {}) => {
	await tap("Connect");
	await tap(adapterName);
	await tap("Choose a vehicle");
	await tap("Add vehicle");
	for (const [label, text] of Object.entries({ Label: "Unit 12", ...fields })) await type(label, text);
	await tap("Save vehicle");
};

/** From a fresh start to the Codes tab, with everything read. */
export const startSession = async (adapterName, fields) => {
	await startApp();
	await startDetection(adapterName, fields);
	await see(/^Read at/);
	await tap("Start session");
};

/** The stored records of a slice. */
export const stored = (slice) =>
	[...database.rows].filter(([key]) => key.includes(`/${slice}/`)).map(([, text]) => JSON.parse(text).record);

const filesBelow = (folder) =>
	folder.list().flatMap((entry) => (entry instanceof Directory ? filesBelow(entry) : [entry]));

export const storedFiles = () => filesBelow(new Directory(Paths.document));

/** From the dashboard to a routine under way, checking that each box is needed. */
export const startRoutine = async (name) => {
	await tap("Service", "tab");
	await tap(name);
	for (const box of screen.getAllByRole("checkbox")) {
		expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
		fireEvent.press(box);
	}
	await tap("Start");
};
