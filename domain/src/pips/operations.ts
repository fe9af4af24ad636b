export const pipOperations = {};
