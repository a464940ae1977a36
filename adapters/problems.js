import { Problem } from "../utils/problem.js";

export const notAnAdapter = () =>
	new Problem(
		"notAdapter",
		"This device is not a truck adapter that the app knows: it answers neither SLCAN nor ELM327 commands.",
	);

export const cannotDoJ1939 = (reason) =>
	new Problem(
		"unsupported",
		`This adapter cannot do J1939: ${reason}. Use a WiCAN, an OBDLink or a genuine ELM327.`,
	);

export const stoppedAnswering = () => new Problem("lost", "The adapter stopped answering.");
