import { Icon } from "./Icon.js";
import { Panel } from "./Panel.js";
import { Across, Fill } from "./Layout.js";
import { Words } from "./Words.js";

const ICONS = {
	red: "alert-circle",
	amber: "warning",
	green: "checkmark-circle",
	blue: "information-circle",
	plain: "information-circle",
};

/** Something that the user must know. `children` are its ways out. */
export const Callout = ({ tone = "red", title, text, children }) => (
	<Panel tone={tone} role={tone === "red" ? "alert" : undefined}>
		<Across top gap={10}>
			<Icon name={ICONS[tone]} tone={tone} size={22} />
			<Fill>
				{title && <Words kind="strong">{title}</Words>}
				{Boolean(text) && <Words>{text}</Words>}
			</Fill>
		</Across>
		{children}
	</Panel>
);
