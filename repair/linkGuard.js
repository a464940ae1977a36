const DOWNLOAD = /^https:\/\/[^/?#]*\/[^?#]*\.(pdf|zip|apk|exe|dmg|docx?|xlsx?|pptx?)([?#]|$)/i;

export const DOWNLOAD_BLOCKED = "Link blocked: it is a PDF or another download. This browser saves no files.";

/** Why the in-app browser refuses an address, in words for the user. Null if it may load. */
export const whyBlocked = (url) => {
	if (/^http:/i.test(url)) return "Link blocked: the page is not secure (https).";
	if (!/^https:\/\/[^/?#\s]/i.test(url))
		return "Link blocked: it is not a secure web page, and could open another app.";
	return DOWNLOAD.test(url) ? DOWNLOAD_BLOCKED : null;
};

/** A frame with no address of its own, which loads nothing. */
export const isBlankPage = (url) => /^about:(blank|srcdoc)(#|$)/.test(url);

/** The host to show, without any "name@" that a link could put before it to mislead. */
export const siteOf = (url) => new URL(url).host;

/** Hands an address to `onLink`, or to `onBlocked` the reason why it may not load. */
export const routeLink = (url, { onLink, onBlocked }) => {
	const reason = whyBlocked(url);
	return reason ? onBlocked(reason) : onLink(url);
};
