export const mending = {};
