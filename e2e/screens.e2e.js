import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { readDemoTruck, startChromium } from "../testing/chromium.js";
import { fleetRows } from "../testing/history.js";
import { inspector } from "./inspect.js";

const LONG_LABEL = "Northbound-refrigerated-spare-unit-00417";
const chromium = await startChromium();
after(chromium.stop);

const readAndClear = async (app, look, label) => {
	const { tap, see, type } = app;
	await see("No sessions yet");
	await look("home-empty");
	await readDemoTruck(app, /derated truck/, label, look);
	await see("SPN 5246 FMI 0");
	await look("codes");
	await tap(/^SPN 5246 FMI 0/);
	await see("This code only announces a derate");
	await look("code-detail");
	await tap("Back");
	await tap("Clear codes");
	await see("erases emissions readiness");
	await look("clear-confirm");
	await tap("Clear now");
	await see("Reading the codes again");
	await look("clear-progress");
	await see("Engine: 3 cleared, 1 returned.");
	await look("codes-cleared");
	await tap("Notes");
	await type("Session notes", "Derated on I-80. <b>Coolant</b> sensor harness chafed at the block.");
	await look("notes");
	await tap("Done");
};

const visitTabs = async ({ tap, see, control }, look) => {
	await tap("Live data", "tab");
	await see("Coolant temperature");
	await tap("Pin Coolant temperature");
	await look("live-data");
	await tap("Freeze snapshot");
	await tap("Components", "tab");
	await see("X15 CM2350");
	await look("components");
	await tap("Service", "tab");
	await see("Needs the maker's tool");
	await look("service");
	await tap(/Reset trip data/);
	for (const name of [/parked/, /key is on/]) await control(name, "checkbox").click();
	await look("routine-checklist");
	await tap("Start");
	await see("The engine acknowledged the reset.");
	await look("routine-done");
	await tap("Done");
	await tap("Codes", "tab");
};

const report = async ({ page, tap, see }, look) => {
	await tap("Report");
	await look("report");
	await tap("Build report");
	const preview = page.frameLocator("iframe");
	await preview.getByText("Active, returned").waitFor();
	await preview.getByText("<b>Coolant</b> sensor harness").waitFor();
	await look("report-preview");
	const [download] = await Promise.all([page.waitForEvent("download"), tap("Share")]);
	await download.saveAs("e2e/shots/report.html");
	await see("Sharing is not available in this browser");
	await tap("Back");
	await tap("Back");
};

const visitTheRest = async ({ tap, see, type, control }, look, label) => {
	await tap("End session");
	await tap("End now");
	await see("Ended");
	await tap("Live data", "tab");
	await look("past-snapshots");
	await tap("Back");
	await look("home");
	await tap("Vehicles");
	await look("vehicles");
	await tap(`Edit ${label}`);
	await type("VIN", "1ABC");
	await tap("Save vehicle");
	await see("A VIN has exactly 17");
	await look("vehicle-form");
	await control("Engine", "combobox").selectOption("Cummins");
	await tap("Close");
	await tap("Discard");
	await tap(new RegExp(`^${label}`));
	await look("history");
	await tap("Back");
	await tap("Back");
	await tap("Settings");
	await look("settings");
	await tap(/About/);
	await see("no accounts, servers or analytics");
	await look("about");
};

for (const [width, height, label] of [
	[390, 844, "Unit 12"],
	[320, 568, LONG_LABEL],
])
	describe(`at ${width} wide`, { concurrency: true }, () => {
		for (const colorScheme of ["light", "dark"]) {
			const open = async (prepare) => {
				const app = await chromium.openApp({ width, height, colorScheme, prepare });
				const { look, assertSound } = inspector(app.page, `${width}-${colorScheme}`);
				const finish = async () => {
					await app.context.close();
					assertSound();
					assert.deepEqual(app.errors, []);
					assert.deepEqual(app.outside, []);
				};
				return { app, look, finish };
			};

			test(`${colorScheme}: connect, read, clear, report and every other screen`, async () => {
				const { app, look, finish } = await open();
				await readAndClear(app, look, label);
				await visitTabs(app, look);
				await report(app, look);
				await visitTheRest(app, look, label);
				await finish();
			});

			test(`${colorScheme}: 47 codes, and a truck with its key off`, async () => {
				const rows = fleetRows({ vehicles: 1, sessions: 6, codes: 47, label: () => label });
				const { app, look, finish } = await open((page) =>
					page.addInitScript((all) => all.forEach((row) => localStorage.setItem(...row)), rows),
				);
				await app.tap(/47 active/);
				await app.see("Red stop");
				await look("codes-47");
				await app.tap("Back");
				await app.tap("Connect");
				await app.tap(/key off/);
				await app.tap("Choose a vehicle");
				await look("vehicles-picking");
				await app.tap(label);
				await app.see("No vehicle network found — check the key is on and the cable is seated.");
				await look("detection-failed");
				await finish();
			});
		}
	});
