import { SECOND, type Instant } from '../time';

/** How long after a good scan its cashier may still tap Redeem. */
export const TAP_GRACE = 30 * SECOND;

/** Whether a redeem code works now, for a cashier whose scan reached the server at `scannedAt`. */
export const isCodeGood = (expiresAt: Instant, now: Instant, scannedAt = -Infinity) =>
  now <= Math.max(expiresAt, scannedAt + TAP_GRACE);
