import type { Instant } from '@pipfold/domain/time';
import type { Disposable } from '../core/records';

/** A share of a limited coupon's stock. It is deleted with its last copy. */
export interface CouponStockShard {
  id: string;
  couponId: string;
  channelId: string;
  remaining: number;
}

/** One redeem code, stored under its nonce. A newer code does not cut an older one short. */
export interface RedeemToken extends Disposable {
  instanceId: string;
  channelId: string;
  userId: string;
  nonce: string;
  expiresAt: Instant;
  /** When each cashier's scan of the code reached the server, by `cashierId`. */
  scannedAt: Record<string, Instant>;
}
