export const mob = {};
