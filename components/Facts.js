import { StyleSheet } from "react-native";
import { Across } from "./Layout.js";
import { Words } from "./Words.js";

/** `[name, value]` pairs, one a line. */
export const Facts = ({ pairs }) =>
	pairs.map(([name, value], index) => (
		<Across key={index} top gap={12}>
			<Words tone="plain" style={styles.name}>
				{name}
			</Words>
			<Words selectable style={styles.value}>
				{value}
			</Words>
		</Across>
	));

const styles = StyleSheet.create({
	name: { maxWidth: "60%" },
	value: { flex: 1, textAlign: "right", fontWeight: "600" },
});
