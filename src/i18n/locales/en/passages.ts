export const passages = {};
