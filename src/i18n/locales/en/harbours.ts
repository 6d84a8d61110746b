export const harbours = {};
