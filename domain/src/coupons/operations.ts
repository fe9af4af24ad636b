import { z } from 'zod';
import { atChannel, id } from '../fields';
import { operation } from '../operation';

const ownCoupon = atChannel.extend({ couponId: id });

export const couponOperations = {
  collectCoupon: operation('signedIn', z.object({ couponId: id, pipId: id.nullish() })).returning<{
    instanceId: string;
  }>(),

  issueRedeemToken: operation('signedIn', z.object({ instanceId: id })).returning<{
    nonce: string;
  }>(),

  'coupons.stock': operation('owner', ownCoupon).returning<{
    /** Null where there is no limit. */
    remaining: number | null;
    /** Copies that could still be redeemed. */
    held: number;
  }>(),

  'coupons.withdraw': operation('owner', ownCoupon),
};
