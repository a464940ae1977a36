import brands from "./brands.json" with { type: "json" };

export const BRANDS = brands.map(({ name }) => name);
export const ENGINE_FAMILIES = brands.filter((brand) => brand.engineFamily).map(({ name }) => name);

const SPELLINGS = brands.flatMap(({ name, codes }) =>
	[name, ...codes].map((each) => ({ name, lead: `${each.toUpperCase()} ` })),
);

/**
 * The listed brand that a make code or a typed make stands for, or null. It may lead longer text, as in the real
 * make field "INT  HDDL2.1" or a typed "volvo trucks".
 */
export const brandOf = (make) => {
	const words = `${(make ?? "").trim().toUpperCase().split(/\s+/).join(" ")} `;
	return SPELLINGS.find(({ lead }) => words.startsWith(lead))?.name ?? null;
};
