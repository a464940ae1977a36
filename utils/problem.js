/** A failure whose message is written for the user. `kind` lets a screen offer the right way out. */
export class Problem extends Error {
	constructor(kind, message) {
		super(message);
		this.kind = kind;
	}
}

export const linkLost = () => new Problem("lost", "The link to the adapter was lost.");

/** For work that simply stops with the link, whose loss the transport reports itself. */
export const ignoreLinkLoss = (error) => {
	if (error.kind !== "lost") throw error;
};
