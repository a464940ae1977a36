import brands from "./brands.json" with { type: "json" };

export const BRANDS = brands.map(({ name }) => name);
export const ENGINE_FAMILIES = brands.filter((brand) => brand.engineFamily).map(({ name }) => name);

/**
 * The listed brand that a make code or a typed make stands for, or null. It may lead longer text, as in the real
 * make field "INT  HDDL2.1" or a typed "volvo trucks".
 */
export const brandOf = (make) => {
	const words = `${(make ?? "").trim().toUpperCase().split(/\s+/).join(" ")} `;
	const leads = (spelling) => words.startsWith(`${spelling.toUpperCase()} `);
	return brands.find(({ name, codes }) => [name, ...codes].some(leads))?.name ?? null;
};
