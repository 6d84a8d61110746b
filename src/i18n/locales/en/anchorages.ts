export const anchorages = {};
