import app from "../app.json" with { type: "json" };
import { Page } from "../components/Page.js";
import { Panel } from "../components/Panel.js";
import { Words } from "../components/Words.js";

export const AboutScreen = () => (
	<Page>
		<Panel>
			<Words kind="title">{app.expo.name}</Words>
			<Words tone="plain">Version {app.expo.version}</Words>
			<Words>
				Reads, clears and reports a heavy truck’s standard trouble codes, over SAE J1939 and J1708.
			</Words>
		</Panel>
		<Panel title="Privacy">
			<Words>
				There are no accounts, servers or analytics. The app collects nothing about you and shares nothing.
			</Words>
			<Words>
				It uses the internet only when you open repair information. Then DuckDuckGo gets a make and a code’s
				number, and it and the sites that you open see your internet address. A VIN, serial, label or note is
				never sent.
			</Words>
			<Words>
				A report leaves this device only when you print or share it. “Delete all data” in Settings removes all
				that the app holds.
			</Words>
		</Panel>
	</Page>
);
