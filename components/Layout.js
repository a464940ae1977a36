import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Things side by side. With `wrap`, those that do not fit go to the next line. */
export const Across = ({ wrap, spread, top, gap = 8, style, ...props }) => (
	<View
		style={[styles.across, { gap }, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
		{...props}
	/>
);

/** Lines of text that take the room left in an `Across`. */
export const Fill = (props) => <View style={styles.fill} {...props} />;

/** Buttons that share a line while they fit. */
export const ButtonLine = ({ children }) => (
	<Across wrap gap={10}>
		{Children.toArray(children).map((button) => (
			<View key={button.key} style={styles.share}>
				{button}
			</View>
		))}
	</Across>
);

const styles = StyleSheet.create({
	across: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	top: { alignItems: "flex-start" },
	fill: { flex: 1, gap: 2 },
	share: { flexGrow: 1, minWidth: 110, maxWidth: "100%" },
});
