export const browserDataFiles = {};
