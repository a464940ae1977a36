import { modulePlace } from "../../catalog/names.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Facts } from "../../components/Facts.js";
import { Page } from "../../components/Page.js";
import { Panel } from "../../components/Panel.js";
import { Words } from "../../components/Words.js";
import { componentFacts } from "../../diagnostics/wording.js";

export const ComponentsTab = ({ session: { modules }, notices }) => (
	<Page>
		{notices}
		{modules.length === 0 && <EmptyState icon="hardware-chip-outline" title="No module was heard." />}
		{modules.map((module) => (
			<Panel key={module.id}>
				<Words kind="heading" role="heading">
					{module.name}
				</Words>
				<Facts
					pairs={[
						["Address", modulePlace(module)],
						...componentFacts(module).map(([name, value]) => [name, value ?? "Not given"]),
					]}
				/>
			</Panel>
		))}
	</Page>
);
