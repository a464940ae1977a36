import FakeTimers from "@sinonjs/fake-timers";

/**
 * A clock that jumps from timer to timer, so that a scripted truck is read with no real waiting.
 * `run(promise)` drives it until the promise settles. For Node only.
 */
export const createVirtualClock = (startAt = Date.now()) => {
	const timers = FakeTimers.createClock(startAt);
	return {
		now: () => timers.now,
		setTimeout: timers.setTimeout,
		clearTimeout: (timer) => timers.clearTimeout(timer),
		run: async (promise) => {
			let settled = false;
			const settle = () => (settled = true);
			promise.then(settle, settle);
			while (!settled) await timers.nextAsync();
			return promise;
		},
	};
};
