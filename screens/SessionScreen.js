import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../components/ActionButton.js";
import { Badge } from "../components/Badge.js";
import { LinkTrouble } from "../components/LinkTrouble.js";
import { Segments } from "../components/Segments.js";
import { Across, Fill } from "../components/Stack.js";
import { VinCheck } from "../components/VinCheck.js";
import { useNow } from "../components/Waiting.js";
import { Words } from "../components/Words.js";
import { paletteStyles } from "../context/PaletteContext.js";
import { formatElapsed, formatMoment } from "../utils/dates.js";
import { CodesTab } from "./session/CodesTab.js";
import { ComponentsTab } from "./session/ComponentsTab.js";
import { EndOrDelete } from "./session/EndOrDelete.js";
import { LiveDataTab } from "./session/LiveDataTab.js";
import { NotesSheet } from "./session/NotesSheet.js";
import { ServiceTab } from "./session/ServiceTab.js";
import { SnapshotsTab } from "./session/SnapshotsTab.js";
import { useClearing } from "./session/useClearing.js";
import { withSession } from "./withSession.js";

const TABS = [
	["codes", "Codes"],
	["live", "Live data"],
	["components", "Components"],
	["service", "Service"],
];

const Elapsed = ({ session: { startedAt, endedAt } }) => {
	const now = useNow(1000, !endedAt);
	const elapsed = formatElapsed((endedAt ?? now) - startedAt);
	return (
		<Words kind="small">
			{endedAt ? `Ended · ${formatMoment(startedAt)} · ${elapsed}` : `Live · ${elapsed}`}
		</Words>
	);
};

export const SessionScreen = withSession(({ navigation, session, vehicle, live }) => {
	const styles = useStyles();
	const [tab, setTab] = useState("codes");
	const [showsNotes, setShowsNotes] = useState(false);
	const clearing = useClearing(live);
	const sessionId = session.id;

	useLayoutEffect(() => {
		navigation.setOptions({ title: vehicle.label, headerRight: () => <EndOrDelete sessionId={sessionId} /> });
	}, [navigation, vehicle.label, sessionId]);

	const Tab = {
		codes: CodesTab,
		live: live ? LiveDataTab : SnapshotsTab,
		components: ComponentsTab,
		service: ServiceTab,
	}[tab];
	const notices = (
		<>
			<LinkTrouble session={session} />
			<VinCheck session={session} />
		</>
	);
	return (
		<>
			<View style={styles.head}>
				<Across>
					<Fill>
						<Words kind="row">{session.protocols.join(", ") || "No network found"}</Words>
						<Elapsed session={session} />
					</Fill>
					{session.demo && <Badge label="Demo" />}
					<IconButton
						label="Notes"
						icon={session.notes ? "reader" : "create-outline"}
						onPress={() => setShowsNotes(true)}
					/>
				</Across>
				<Segments tabs label="Session" options={TABS} value={tab} onChange={setTab} />
			</View>
			<Tab session={session} vehicle={vehicle} live={live} notices={notices} clearing={clearing} />
			{showsNotes && (
				<NotesSheet session={session} editable={Boolean(live)} onClose={() => setShowsNotes(false)} />
			)}
		</>
	);
});

const useStyles = paletteStyles(({ card, border }) =>
	StyleSheet.create({
		head: {
			gap: 6,
			paddingHorizontal: 16,
			paddingBottom: 10,
			borderBottomWidth: 1,
			borderBottomColor: border,
			backgroundColor: card,
		},
	}),
);
