import { familyOf } from "../catalog/names.js";
import { litLamps } from "../diagnostics/summary.js";

const DERATE_SPNS = [1569, 5246];
const BRAKE_MODULES = {
	J1939: [11, 12, 13, 14, 170, 178, 186, 194, 202],
	J1708: [136, 137, 138, 139, 246, 247],
};

const LAMP_ADVICE = {
	redStop: "Stop at the first place where you can pull off. Repair before driving on.",
	protect: "Something such as coolant or oil is outside its limits. Stop and check it now.",
	amberWarn: "Have it serviced at the first chance. It can still get worse, or lead to a derate or shutdown.",
	mil: "An emissions fault. Have it serviced soon: left alone, it can cut power and speed.",
};
const FLASHING_ADVICE = {
	redStop: "Pull over now. The engine may shut down within 30 seconds.",
	amberWarn: `${LAMP_ADVICE.amberWarn} Flashing at key-on can mean that service is due, or water in the fuel.`,
};
const BRAKE_ADVICE = {
	redStop:
		"The brakes may not work fully. Stop at the first place where you can pull off, and repair before driving on.",
	amberWarn:
		"ABS or stability control may be off, so wheels can lock. Brake gently and have it serviced at the first chance.",
};

/** What a module's lamps mean for driving on, worst first. It never says that driving on is safe. */
export const lampAdvice = ({ protocol, address, lamps }) => {
	const isBrakes = BRAKE_MODULES[familyOf(protocol)].includes(address);
	return litLamps(lamps).map((lit) => ({
		...lit,
		advice:
			(isBrakes ? BRAKE_ADVICE[lit.lamp] : lit.flashing && FLASHING_ADVICE[lit.lamp]) ||
			LAMP_ADVICE[lit.lamp],
	}));
};

export const derateAdvice = ({ spn, uncertain }) =>
	DERATE_SPNS.includes(spn) && !uncertain
		? "This code only announces a derate. Look for the fault behind it among the other active codes, and repair that."
		: null;
