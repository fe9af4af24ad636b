export const counterOperations = {};
