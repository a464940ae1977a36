const RESET = 56832;
const CAB_SWITCHES = 57344;
const UDS = 55808;
const DEMO_RESET = 61184;

const REGEN_START_MS = 1500;
const DEMO_WORK_MS = 2000;
const TRIP_VALUES = ["spn244", "spn918", "spn182", "spn1036", "spn1037"];
const DEMO_RESET_VALUES = {
	1: ["spn3719", "spn3720"],
	2: ["spn3720"],
	3: ["spn3719", "spn3720", "spn3721"],
	4: ["spn5246"],
};

const zero = (values, ids) => ids.filter((id) => id in values).forEach((id) => (values[id] = 0));

/** How a stand-in engine takes service messages. Its `manner` is "obey" or "refuse". */
export const obeyServiceMessage = (pgn, data, { manner, values, memory, after, acknowledge, reply }) => {
	const obeys = manner === "obey";
	if (pgn === RESET) {
		if (obeys) zero(values, TRIP_VALUES);
		acknowledge(obeys ? "accept" : "refuse");
	} else if (pgn === CAB_SWITCHES) {
		const forced = ((data[5] >> 2) & 3) === 1;
		if (forced && obeys && !values.spn3703) after(REGEN_START_MS, () => (values.spn3700 = 1));
	} else if (pgn === UDS && data[1] === 0x14) {
		if (obeys) ["active", "stored"].forEach(memory.erase);
		reply(obeys ? [0x01, 0x54] : [0x03, 0x7f, 0x14, 0x22]);
	} else if (pgn === DEMO_RESET && obeys) {
		const [step, reset] = data;
		after(step === 1 ? 0 : DEMO_WORK_MS, () => {
			if (step === 2) zero(values, DEMO_RESET_VALUES[reset]);
			reply([0x80 + step, reset]);
		});
	}
};
