export const accuracy = {};
