import { pipeConnector } from "../adapters/pipeConnector.js";
import { bluetoothSource } from "./bluetooth.js";

const withDemoTrucks = (real, clock) => {
	// Required here, under __DEV__, so that a release bundle holds no demo truck.
	const { DEMO_ADAPTERS } = __DEV__ && require("../standin/demoAdapters.js");
	const { standInConnector } = __DEV__ && require("../standin/connector.js");
	const demo = standInConnector(DEMO_ADAPTERS, clock);
	return {
		scan: (hooks) => demo.scan(hooks).then(() => real.scan(hooks)),
		open: (id, hooks) => (DEMO_ADAPTERS.some((adapter) => adapter.id === id) ? demo : real).open(id, hooks),
	};
};

/** On a phone: Bluetooth adapters, and in a development build the demo trucks too. */
export const createConnector = (clock) => {
	const real = pipeConnector(bluetoothSource(clock), clock);
	return __DEV__ ? withDemoTrucks(real, clock) : real;
};
