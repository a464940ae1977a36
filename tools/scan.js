#!/usr/bin/env node
import { Problem } from "../utils/problem.js";
import { readOptions, USAGE } from "./scan/options.js";
import { runScan } from "./scan/run.js";

try {
	const options = readOptions(process.argv.slice(2));
	if (options.help) console.log(USAGE);
	else await runScan(options);
} catch (error) {
	console.error(error instanceof Problem ? error.message : error);
	process.exitCode = 1;
}
