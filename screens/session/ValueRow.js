import { memo } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/ActionButton.js";
import { Badge } from "../../components/Badge.js";
import { Panel } from "../../components/Panel.js";
import { Across, Fill } from "../../components/Layout.js";
import { Words } from "../../components/Words.js";

/** One live value. Its props are plain values, so it is drawn again only when it changes. */
export const ValueRow = memo(function ValueRow({ id, name, source, text, isValue, stale, isPinned, onPin }) {
	return (
		<Panel flush style={styles.row}>
			<Fill>
				<Words kind="row">{name}</Words>
				<Across wrap spread>
					<Across>
						<Words kind={isValue ? "figure" : "strong"} tone={isValue ? "text" : "plain"}>
							{text}
						</Words>
						{stale && <Badge label="Stale" tone="amber" />}
					</Across>
					<Words kind="small">{source}</Words>
				</Across>
			</Fill>
			<IconButton
				label={`${isPinned ? "Unpin" : "Pin"} ${name}`}
				icon={isPinned ? "star" : "star-outline"}
				tone={isPinned ? "blue" : "plain"}
				onPress={() => onPin(id)}
			/>
		</Panel>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 10, paddingLeft: 14, paddingRight: 4 },
});
