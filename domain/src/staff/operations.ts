export const staffOperations = {};
