import { createNanoEvents } from "nanoevents";

const standard = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const fourBus = (number) => `7e11a00${number}-5c0d-4b8e-9f3a-6d2c4a1b8e50`;

/** GATT layouts, as `[service, { channel: [notify, write] }, takes writes without response]`. */
export const GATT = {
	wican: [standard("fee0"), { CAN1: [standard("fee1"), standard("fee1")] }, false],
	obdlink: [standard("fff0"), { CAN1: [standard("fff1"), standard("fff2")] }, true],
	fourBus: [
		fourBus(0),
		Object.fromEntries(
			["CAN1", "CAN2", "CAN3", "J1708"].map((name, i) => [name, [fourBus(i + 1), fourBus(i + 1)]]),
		),
		true,
	],
	headphones: [standard("180f"), {}, false],
};

const events = createNanoEvents();

/** What is on the air. A device is `{ id, name, gatt, rig }`, and perhaps `mtu`, `away`, `hangs` or `unpairedWrites`. */
export const radio = {
	reset: (clock) => {
		events.events = {};
		Object.assign(radio, { clock, state: "PoweredOn", devices: [], scanning: false, scanError: null });
	},
	drop: (device) => {
		device.connected = false;
		events.emit(`lost ${device.id}`, { errorCode: 201, message: "Device was disconnected" });
	},
};

const deviceOf = (id) => radio.devices.find((device) => device.id === id);
const later = (ms) => new Promise((resolve) => radio.clock.setTimeout(resolve, ms));
const adapterAt = ({ gatt, rig }, uuid) =>
	rig.adapters[Object.keys(gatt[1]).find((channel) => gatt[1][channel].includes(uuid))];

const write = async (id, uuid, value, withResponse) => {
	const device = deviceOf(id);
	await later(withResponse ? 15 : 4);
	if (!device.connected) throw new Error("Device is not connected");
	if (device.unpairedWrites-- > 0) throw new Error("Insufficient authentication");
	if (atob(value).length > (device.mtu ?? 23) - 3) throw new Error("Longer than the MTU allows");
	if (!withResponse && !device.gatt[2]) throw new Error("Needs a write with response");
	adapterAt(device, uuid).write(atob(value));
};

/** react-native-ble-plx's BleManager, as far as the app uses it. Like iOS, it starts out in the Unknown state. */
export class BleManager {
	onStateChange(listener) {
		listener("Unknown");
		const timer = radio.clock.setTimeout(() => listener(radio.state), 5);
		return { remove: () => radio.clock.clearTimeout(timer) };
	}
	async startDeviceScan(_uuids, _options, listener) {
		radio.scanning = true;
		if (radio.scanError) listener(radio.scanError, null);
		for (const { id, name } of [{ id: "nameless" }, ...radio.devices, ...radio.devices])
			listener(null, { id, name, rssi: -61 });
	}
	async stopDeviceScan() {
		radio.scanning = false;
	}
	async connectToDevice(id, { timeout }) {
		const device = deviceOf(id);
		await later(device.hangs ? 1e7 : device.away ? timeout : 100);
		if (device.away) throw Object.assign(new Error("Operation was cancelled"), { errorCode: 2 });
		device.connected = true;
		return { name: device.name };
	}
	async cancelDeviceConnection(id) {
		deviceOf(id).connected = false;
	}
	onDeviceDisconnected(id, listener) {
		return { remove: events.on(`lost ${id}`, () => listener(null)) };
	}
	async requestMTUForDevice(id, wanted) {
		return { mtu: Math.min(wanted, deviceOf(id).mtu ?? 23) };
	}
	async discoverAllServicesAndCharacteristicsForDevice() {}
	async servicesForDevice(id) {
		return [{ uuid: standard("1800") }, { uuid: deviceOf(id).gatt[0] }];
	}
	async characteristicsForDevice(id) {
		const { gatt, rig } = deviceOf(id);
		return Object.keys(rig.adapters)
			.flatMap((channel) => gatt[1][channel])
			.map((uuid) => ({ uuid, isWritableWithResponse: true, isWritableWithoutResponse: gatt[2] }));
	}
	monitorCharacteristicForDevice(id, _service, uuid, listener) {
		const device = deviceOf(id);
		adapterAt(device, uuid).listen((text) => device.connected && listener(null, { value: btoa(text) }));
		const stop = events.on(`lost ${id}`, listener);
		return {
			remove: () => {
				stop();
				listener({ errorCode: 2, message: "Operation was cancelled" });
			},
		};
	}
	writeCharacteristicWithResponseForDevice(id, _service, uuid, value) {
		return write(id, uuid, value, true);
	}
	writeCharacteristicWithoutResponseForDevice(id, _service, uuid, value) {
		return write(id, uuid, value, false);
	}
}
