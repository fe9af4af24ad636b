export const automationOperations = {};
