export const coastline = {};
