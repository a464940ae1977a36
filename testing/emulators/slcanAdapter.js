import { bytesToHex, hexBytes, toHex } from "../../utils/hex.js";

const QUEUE_BYTES = 100 * 27;
const DEAF_AFTER_OPEN_MS = 10;
const PARSER_RESET_MS = 100;
const RATES = { 5: 250000, 6: 500000 };

/**
 * A WiCAN in SLCAN mode, with its quirks: never BEL, no acknowledgement after a frame, a queue that drops lines
 * silently, settings ignored while open, and a frame lost if sent right after opening. A `strict` one
 * answers BEL to what it refuses, as Lawicel's own do.
 */
export const slcanAdapter = ({ wire, out, clock }, { leftOpenAt, noListenOnly, strict } = {}) => {
	const factory = { mode: "closed", bitRate: 500000, code: 0, ignored: 0xffffffff, openedAt: 0 };
	const chip = { ...factory, ...(leftOpenAt && { mode: "normal", bitRate: leftOpenAt }) };
	let line = "";
	let wroteAt = 0;

	const say = (text) => out.backlog() + text.length <= QUEUE_BYTES && out.put(text);

	wire.listen(({ id, data }) => {
		if (chip.mode === "closed" || !wire.isAt(chip.bitRate) || (((id << 3) ^ chip.code) & ~chip.ignored) !== 0)
			return;
		say(`T${toHex(id, 8)}${data.length}${bytesToHex(data)}\r`);
	});

	const set = (change) => {
		if (chip.mode === "closed") Object.assign(chip, change);
		say("\r");
	};

	const COMMANDS = {
		V: () => say("V2011\r"),
		Z: () => say("\r"),
		S: (digit) => set({ bitRate: RATES[digit] }),
		M: (hex) => set({ code: parseInt(hex, 16) }),
		m: (hex) => set({ ignored: parseInt(hex, 16) }),
		L: () => (noListenOnly ? say("\x07") : set({ mode: "silent" })),
		O: () => {
			set({ mode: "normal", openedAt: clock.now() });
			wire.acknowledgeAt(chip.bitRate);
		},
		C: () => {
			chip.mode = "closed";
			say("\r");
		},
		T: (hex) => {
			if (chip.mode !== "normal" || clock.now() - chip.openedAt < DEAF_AFTER_OPEN_MS) return;
			wire.transmit(chip.bitRate, { id: parseInt(hex.slice(0, 8), 16), data: hexBytes(hex, 9) });
		},
	};

	return {
		reset: () => Object.assign(chip, factory),
		isOnBus: () => chip.mode === "normal",
		write: (text) => {
			if (text.length > 64) wire.complain("a write overran the 64-byte buffer");
			if (line && clock.now() - wroteAt > PARSER_RESET_MS) wire.complain("a pause inside a command");
			wroteAt = clock.now();
			const lines = (line + text).split("\r").map((each) => (strict ? each : each.trim()));
			line = lines.pop();
			for (const command of lines) {
				const refused = !COMMANDS[command[0]] || (command === "C" && chip.mode === "closed");
				if (strict && refused) say("\x07");
				else COMMANDS[command[0]]?.(command.slice(1));
			}
		},
	};
};
