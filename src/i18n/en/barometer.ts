export const barometer = {};
