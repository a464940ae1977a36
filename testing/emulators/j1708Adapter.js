import { bytesToHex, hexBytes } from "../../utils/hex.js";

const total = (bytes) => bytes.reduce((sum, byte) => sum + byte, 0);

/** A J1708 pipe. Like a real transceiver, it hears its own messages. */
export const j1708Adapter = ({ wire, out }) => {
	let line = "";
	const say = ({ data }) => out.put(`$${bytesToHex([...data, (256 - (total(data) % 256)) % 256])}*\r\n`);
	wire.listen(say);
	return {
		reset: () => {},
		isOnBus: () => false,
		write: (text) => {
			const lines = (line + text).split("*");
			line = lines.pop();
			for (const bytes of lines.map((each) => hexBytes(each.trim(), 1))) {
				if (total(bytes) % 256) wire.complain("a bad checksum");
				say({ data: bytes.slice(0, -1) });
				wire.transmit(9600, { data: bytes.slice(0, -1) });
			}
		},
	};
};
