export const mediaOperations = {};
