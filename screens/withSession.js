import { useSelector } from "react-redux";
import { useLive } from "../context/ConnectionContext.js";
import { selectVehicle } from "../store/vehicles.js";

/**
 * Gives a screen the `session` that its route names, with its `vehicle`, and `live` while it runs.
 * A screen whose session has just been deleted draws nothing as it leaves.
 */
export const withSession = (Screen) =>
	function SessionBound(props) {
		const { sessionId } = props.route.params;
		const session = useSelector(({ sessions }) => sessions[sessionId]);
		const vehicle = useSelector((state) => selectVehicle(state, session?.vehicleId));
		const live = useLive(sessionId);
		return session && <Screen {...props} session={session} vehicle={vehicle} live={live} />;
	};
