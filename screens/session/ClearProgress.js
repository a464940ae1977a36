import { ProgressBar, useNow } from "../../components/Waiting.js";
import { Words } from "../../components/Words.js";
import { REREAD_MS } from "../../diagnostics/clear.js";

const PHASES = {
	checking: "Checking that the truck is stopped…",
	saving: "Saving the codes…",
	clearing: "Clearing…",
	reading: "Reading the codes again…",
};

export const ClearProgress = ({ activity: { phase, since } }) => {
	const now = useNow(200);
	return (
		<>
			<Words kind="strong" role="status">
				{PHASES[phase]}
			</Words>
			<ProgressBar label="Clearing" done={phase === "reading" ? (now - since) / REREAD_MS : 0} />
		</>
	);
};
