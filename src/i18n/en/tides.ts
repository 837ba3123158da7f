export const tides = {};
