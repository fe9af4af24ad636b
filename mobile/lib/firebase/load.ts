/** The only door to Firebase. It loads on first use, after the cached Wallet is on screen. */
export const loadBackend = async () => (await import('./backend')).openBackend();
