export const allowance = {};
