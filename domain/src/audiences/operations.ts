export const audienceOperations = {};
