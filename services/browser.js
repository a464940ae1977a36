/** A phone shows pages in the app's own browser screen. */
export const openInNewTab = null;
