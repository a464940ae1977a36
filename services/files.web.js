import { clear, createStore, delMany, get, keys, set } from "idb-keyval";

const files = createStore("telltale", "files");

export const readFile = async (path) => {
	const text = await get(path, files);
	if (text === undefined) throw new Error("The file is no longer there.");
	return text;
};

export const writeFile = (path, text) => set(path, text, files);

export const deleteFolder = async (path) =>
	delMany(
		(await keys(files)).filter((key) => key.startsWith(`${path}/`)),
		files,
	);

export const deleteAllFiles = () => clear(files);
