import { memo } from "react";
import { StyleSheet } from "react-native";
import { codeLabel, failureMode } from "../../catalog/names.js";
import { Icon } from "../../components/Icon.js";
import { LampIcons } from "../../components/Lamps.js";
import { Panel } from "../../components/Panel.js";
import { Across, Fill } from "../../components/Layout.js";
import { CodeBadge } from "../../components/StatusBadges.js";
import { Touch } from "../../components/Touch.js";
import { Words } from "../../components/Words.js";

export const CodeCard = memo(function CodeCard({ module, code, onOpen }) {
	return (
		<Touch onPress={() => onOpen(module.id, code.id)}>
			<Panel style={styles.card}>
				<Across>
					<Fill>
						<Words kind="figure">{codeLabel(code)}</Words>
						<Words kind="strong">{code.description}</Words>
						<Words tone="plain">{failureMode(code).name}</Words>
					</Fill>
					<Icon name="chevron-forward" size={18} />
				</Across>
				<Across wrap spread>
					<Across wrap style={styles.shrink}>
						<CodeBadge code={code} />
						<Words kind="small">Occurrences: {code.occurrence ?? "unknown"}</Words>
					</Across>
					{code.status !== "cleared" && <LampIcons lamps={module.lamps} />}
				</Across>
			</Panel>
		</Touch>
	);
});

const styles = StyleSheet.create({ card: { padding: 14, gap: 8 }, shrink: { flexShrink: 1 } });
