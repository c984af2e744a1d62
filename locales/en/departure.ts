export const departure = {};
