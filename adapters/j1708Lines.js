import { bytesToHex, hexBytes } from "../utils/hex.js";
import { splitLines } from "./lines.js";

const sum = (bytes) => bytes.reduce((total, byte) => total + byte, 0) & 255;

/**
 * The J1708 dialect: `$`, the message and its checksum in hex, and `*`, in both directions.
 * @returns {import("./transport.js").Driver}
 */
export const startJ1708Lines = (pipe, { onFrame }) => {
	let open = false;
	pipe.listen(
		splitLines("*", (line) => {
			const start = line.lastIndexOf("$") + 1;
			const bytes = open && start > 0 && hexBytes(line, start);
			if (bytes && bytes.length > 2 && sum(bytes) === 0) onFrame({ data: bytes.slice(0, -1) });
		}),
	);
	return {
		firmware: "J1708 lines",
		halfDuplex: false,
		configure: async (settings) => {
			open = settings !== null;
		},
		send: ({ data }) => pipe.write(`$${bytesToHex([...data, -sum(data) & 255])}*`),
		stop: () => {},
	};
};
