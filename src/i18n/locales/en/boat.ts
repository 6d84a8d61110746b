export const boat = {};
