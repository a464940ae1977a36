import { routeLink } from "../repair/linkGuard.js";

const STYLE = { flex: 1, border: 0, backgroundColor: "white" };

export const ReportView = ({ html, onLink, onBlocked }) => {
	const catchLinks = ({ target: frame }) =>
		frame.contentDocument.addEventListener("click", (event) => {
			const url = event.target.closest("a")?.href;
			if (!url) return;
			event.preventDefault();
			routeLink(url, { onLink, onBlocked });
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
