export const tidyVin = (text) => text.replace(/\s/g, "").toUpperCase();

export const isVin = (text) => /^[A-HJ-NPR-Z0-9]{17}$/.test(text);
