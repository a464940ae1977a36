import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { ActionButton } from "../../components/ActionButton.js";
import { Callout } from "../../components/Callout.js";
import { Page } from "../../components/Page.js";
import { Panel } from "../../components/Panel.js";
import { RUN_TONES } from "../../components/StatusBadges.js";
import { ProgressBar } from "../../components/Waiting.js";
import { Words } from "../../components/Words.js";
import { logLineText, RUN_STATES } from "../../diagnostics/wording.js";
import { selectSettings } from "../../store/settings.js";

export const RunProgress = ({ run: { name, state, message, step, steps, log }, onAbort }) => {
	const navigation = useNavigation();
	const { units } = useSelector(selectSettings);
	const running = state === "running";
	return (
		<Page
			footer={
				running ? (
					<ActionButton label="Abort" look="danger" onPress={onAbort} />
				) : (
					<ActionButton label="Done" onPress={navigation.goBack} />
				)
			}
		>
			<Words kind="figure" role="heading">
				{name}
			</Words>
			{running ? (
				<Panel>
					<Words kind="strong" role="status">
						{step ? `Step ${step} of ${steps}` : "Getting ready…"}
					</Words>
					<ProgressBar label={name} done={step / (steps + 1)} />
				</Panel>
			) : (
				<Callout tone={RUN_TONES[state]} title={RUN_STATES[state]} text={message} />
			)}
			{log.length > 0 && (
				<Panel title="Steps and responses">
					{log.map((line, index) => (
						<Words key={index} kind={line.heading ? "strong" : line.paramId ? "body" : "small"}>
							{logLineText(line, units)}
						</Words>
					))}
				</Panel>
			)}
		</Page>
	);
};
