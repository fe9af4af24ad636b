/** Phones have a QR decoder built in. */
export const loadDecoder = () => Promise.resolve();
