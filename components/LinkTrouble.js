import { useLink } from "../context/ConnectionContext.js";
import { Callout } from "./Callout.js";

const ENDINGS = {
	link: "The link to the adapter was lost, so the session ended. All that was read is kept.",
	app: "The app was closed during this session. All that was read is kept.",
};

/** Says so while a session's link is down, and afterwards if that is how it ended. */
export const LinkTrouble = ({ session }) => {
	const { status } = useLink();
	if (!session.endedAt && status === "reconnecting")
		return <Callout tone="amber" title="Link lost" text="Trying to reconnect for 10 seconds…" />;
	return session.endedBy in ENDINGS && <Callout tone="amber" text={ENDINGS[session.endedBy]} />;
};
