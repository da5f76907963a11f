export const halls = {};
