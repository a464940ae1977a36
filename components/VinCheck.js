import { useDispatch, useSelector } from "react-redux";
import { selectVinDiffers, sessionChanged } from "../store/sessions.js";
import { settingsChanged } from "../store/settings.js";
import { selectVehicle, selectVinOwner, vehicleSaved } from "../store/vehicles.js";
import { ActionButton } from "./ActionButton.js";
import { Callout } from "./Callout.js";

/** Points out that the truck is not the chosen vehicle, and lets the user say where the session belongs. */
export const VinCheck = ({ session }) => {
	const dispatch = useDispatch();
	const differs = useSelector((state) => selectVinDiffers(state, session));
	const vehicle = useSelector((state) => selectVehicle(state, session.vehicleId));
	const owner = useSelector((state) => differs && selectVinOwner(state, session.vin));
	if (!differs) return null;

	const refile = () => {
		const vehicleId =
			owner?.id ??
			dispatch(vehicleSaved({ label: `Truck ${session.vin.slice(-6)}`, vin: session.vin })).payload.id;
		dispatch(sessionChanged(session.id, { vehicleId }));
		dispatch(settingsChanged({ vehicleId }));
	};
	const onFile = owner
		? `That is the VIN of ${owner.label}.`
		: `${vehicle.label} is on file as ${vehicle.vin}.`;
	return (
		<Callout
			tone="amber"
			title="This looks like another truck"
			text={`It reports VIN ${session.vin}. ${onFile}`}
		>
			<ActionButton
				label={owner ? `File under ${owner.label}` : "File under a new vehicle"}
				onPress={refile}
			/>
			<ActionButton
				label={`Keep under ${vehicle.label}`}
				look="secondary"
				onPress={() => dispatch(sessionChanged(session.id, { vinAccepted: true }))}
			/>
		</Callout>
	);
};
