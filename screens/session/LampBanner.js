import { Callout } from "../../components/Callout.js";
import { Icon } from "../../components/Icon.js";
import { LAMP_LOOKS } from "../../components/Lamps.js";
import { Panel } from "../../components/Panel.js";
import { Across, Fill } from "../../components/Layout.js";
import { Waiting } from "../../components/Waiting.js";
import { Words } from "../../components/Words.js";
import { codesWith } from "../../diagnostics/summary.js";
import { lampLabel, namesOf } from "../../diagnostics/wording.js";
import { lampAdvice } from "../../repair/advice.js";
import { counted } from "../../utils/words.js";

/** The worst lamp and what it means for driving on. With none on, it says no more than is known. */
export const LampBanner = ({ groups: { faulted, clean, unanswered }, reading }) => {
	const [worst] = faulted.length ? lampAdvice(faulted[0]) : [];
	if (worst) {
		const { icon, tone } = LAMP_LOOKS[worst.lamp];
		return (
			<Panel tone={tone}>
				<Across gap={12}>
					<Icon name={icon} tone={tone} size={40} />
					<Fill>
						<Words kind="figure" tone={tone} role="heading">
							{lampLabel(worst)}
						</Words>
						<Words kind="row">Lamp on: {faulted[0].name}</Words>
					</Fill>
				</Across>
				<Words>{worst.advice}</Words>
			</Panel>
		);
	}
	if (reading) return <Waiting label="Reading codes…" />;

	const active = codesWith(faulted, "active").length;
	if (active)
		return (
			<Callout
				tone="amber"
				title="No lamp reported"
				text={`${counted(active, "active code")} all the same. A fault can matter without a lamp.`}
			/>
		);
	if (unanswered.length)
		return (
			<Callout
				tone="amber"
				title={`${namesOf(unanswered)} did not answer`}
				text="Codes there are unknown. Check that the key is on, then read again."
			/>
		);
	if (faulted.length)
		return <Callout tone="plain" title="No lamp reported" text="No module reports an active code now." />;
	if (clean.length)
		return <Callout tone="green" title="No lamp reported" text="Every module that was heard has answered." />;
	return <Callout tone="amber" title="Nothing was read" text="No module was heard in this session." />;
};
