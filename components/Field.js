import { useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { paletteStyles, usePalette } from "../context/PaletteContext.js";
import { Icon } from "./Icon.js";
import { Touch } from "./Touch.js";
import { Words } from "./Words.js";

const Labelled = ({ label, error, children }) => (
	<View style={useStyles().field}>
		{label && <Words kind="label">{label}</Words>}
		{children}
		{error && (
			<Words kind="small" tone="red" role="alert">
				{error}
			</Words>
		)}
	</View>
);

/** A text input with its label above, unless `bare`, and its error beneath. */
export const Field = ({ label, bare, error, multiline, ...props }) => {
	const styles = useStyles();
	return (
		<Labelled label={bare ? null : label} error={error}>
			<TextInput
				aria-label={label}
				autoCorrect={Boolean(multiline)}
				multiline={multiline}
				placeholderTextColor={usePalette().secondary}
				style={[styles.box, styles.input, multiline && styles.tall, error && styles.wrong]}
				{...props}
			/>
		</Labelled>
	);
};

/** A drop-down of `[value, label]` pairs. The box and the options are ours, since the library's have no roles. */
export const Picker = ({ label, options, value, onChange }) => {
	const styles = useStyles();
	const list = useRef(null);
	const shown = options.find(([option]) => option === value)?.[1];
	const choose = (option) => {
		list.current.close();
		onChange(option);
	};
	return (
		<Labelled label={label}>
			<Dropdown
				ref={list}
				data={options.map(([option, text]) => ({ option, text }))}
				labelField="text"
				valueField="option"
				autoScroll={false}
				inverted={false}
				placeholderStyle={styles.unused}
				containerStyle={styles.list}
				flatListProps={{ accessibilityLabel: undefined, initialNumToRender: options.length }}
				renderRightIcon={() => (
					<Touch
						aria-label={`${label}: ${shown}`}
						onPress={() => list.current.open()}
						style={[styles.box, styles.option]}
					>
						<Words kind="row">{shown}</Words>
						<Icon name="chevron-down" size={18} />
					</Touch>
				)}
				renderItem={({ option, text }) => (
					<Touch onPress={() => choose(option)} style={styles.option}>
						<Words kind="row">{text}</Words>
						{option === value && <Icon name="checkmark" tone="blue" />}
					</Touch>
				)}
			/>
		</Labelled>
	);
};

const useStyles = paletteStyles(({ inset, card, text, tones }) =>
	StyleSheet.create({
		field: { gap: 6 },
		box: { borderRadius: 12, borderWidth: 1, borderColor: tones.plain.edge, backgroundColor: inset },
		input: { padding: 14, fontSize: 16, color: text },
		tall: { minHeight: 160, textAlignVertical: "top" },
		wrong: { borderColor: tones.red.text },
		unused: { display: "none" },
		list: { borderRadius: 12, borderColor: tones.plain.edge, backgroundColor: card, overflow: "hidden" },
		option: {
			flexGrow: 1,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "space-between",
			padding: 14,
		},
	}),
);
