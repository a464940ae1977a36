/** "1 code", "3 codes". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
