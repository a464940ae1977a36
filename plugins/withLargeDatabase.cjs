const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** AsyncStorage stops saving at 6 MB on Android, which a fleet passes in a few hundred sessions. */
module.exports = (config) =>
	withGradleProperties(config, (mod) => {
		const others = mod.modResults.filter((entry) => entry.key !== KEY);
		mod.modResults = [...others, { type: "property", key: KEY, value: "1024" }];
		return mod;
	});
