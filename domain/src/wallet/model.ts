/** The app reads a Wallet whole, for search and offline use, so the server keeps it within these. */
export const WALLET_LIMITS = { cards: 500, coupons: 500 } as const;
