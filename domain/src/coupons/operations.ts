export const couponOperations = {};
