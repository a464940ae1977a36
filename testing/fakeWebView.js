import { createElement, useImperativeHandle } from "react";

// The native half of react-native-webview. The library's own JavaScript runs on top of it.

export const commands = {
	goBack: jest.fn(),
	goForward: jest.fn(),
	reload: jest.fn(),
	loadUrl: jest.fn(),
	stopLoading: jest.fn(),
};
export const answerLoad = jest.fn();

export const nativeComponent = {
	__esModule: true,
	Commands: commands,
	default: function NativeView({ ref, ...props }) {
		useImperativeHandle(ref, () => ({}));
		return createElement("NativeWebView", { ...props, testID: "web-view" });
	},
};

export const nativeModule = { __esModule: true, default: { shouldStartLoadWithLockIdentifier: answerLoad } };
