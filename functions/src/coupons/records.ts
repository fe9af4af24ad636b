import type { Instant } from '@pipfold/domain/time';
import type { Disposable } from '../core/records';

export interface CouponStockShard {
  couponId: string;
  channelId: string;
  remaining: number;
}

export interface RedeemToken extends Disposable {
  instanceId: string;
  channelId: string;
  userId: string;
  nonce: string;
  expiresAt: Instant;
}
