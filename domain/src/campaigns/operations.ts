export const campaignOperations = {};
