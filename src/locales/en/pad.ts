export const pad = {};
