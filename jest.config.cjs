const ES_MODULES = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"@reduxjs",
	"immer",
	"react-redux",
	"react-error-boundary",
	"nanoevents",
	"p-limit",
	"p-timeout",
	"yocto-queue",
];

module.exports = {
	preset: "jest-expo",
	testMatch: ["**/*.test.js"],
	setupFiles: ["./testing/setup.js"],
	transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join("|")}))`],
	testTimeout: 120000,
};
