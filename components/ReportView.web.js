import { whyBlocked } from "../repair/linkGuard.js";

const STYLE = { flex: 1, border: 0, backgroundColor: "white" };

export const ReportView = ({ html, onLink, onBlocked }) => {
	const catchLinks = ({ target: frame }) =>
		frame.contentDocument.addEventListener("click", (event) => {
			const url = event.target.closest("a")?.href;
			if (!url) return;
			event.preventDefault();
			if (whyBlocked(url)) onBlocked(whyBlocked(url));
			else onLink(url);
		});
	return (
		<iframe
			title="Report preview"
			sandbox="allow-same-origin"
			srcDoc={html}
			onLoad={catchLinks}
			style={STYLE}
		/>
	);
};
