import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";

/**
 * @typedef {{ id: string, label: string, vin: ?string, make: ?string, model: ?string, year: ?number, engine: ?string,
 *   odometer: ?number, odometerUnit: "mi" | "km", engineHours: ?number, createdAt: number, updatedAt: number }} Vehicle
 */

const slice = createSlice({
	name: "vehicles",
	initialState: {},
	reducers: {
		/** Adds a vehicle, or with an `id` changes the given fields of one. */
		vehicleSaved: {
			prepare: (fields) => ({ payload: { ...fields, id: fields.id ?? nanoid(), updatedAt: Date.now() } }),
			reducer: (vehicles, { payload }) => {
				vehicles[payload.id] = { createdAt: payload.updatedAt, ...vehicles[payload.id], ...payload };
			},
		},
		vehicleDeleted: (vehicles, { payload: id }) => {
			delete vehicles[id];
		},
	},
});

export const vehiclesReducer = slice.reducer;
export const { vehicleSaved, vehicleDeleted } = slice.actions;

const byLabel = new Intl.Collator(undefined, { numeric: true }).compare;

export const selectVehicles = createSelector([(state) => state.vehicles], (vehicles) =>
	Object.values(vehicles).sort((a, b) => byLabel(a.label, b.label)),
);

// A session outlives its vehicle's row if that row is damaged.
const UNKNOWN_VEHICLE = { label: "Unknown vehicle" };

export const selectVehicle = (state, id) => state.vehicles[id] ?? UNKNOWN_VEHICLE;

export const selectVinOwner = (state, vin) => selectVehicles(state).find((vehicle) => vehicle.vin === vin);
