import type { Coupon } from '@pipfold/domain/coupons/model';
import { randomInt, range, sample } from 'es-toolkit';
import type { Context } from '../core/context';
import type { Work } from '../core/work';
import type { CouponStockShard } from './records';

// A rush of collects would queue on one counter and time out.
const MOST_SHARDS = 16;

const shardCount = ({ totalQty }: Coupon) => Math.min(totalQty ?? 0, MOST_SHARDS);

const shardId = (coupon: Coupon, index: number) => `${coupon.id}_${index}`;

export const stockOf = ({ db }: Context, couponId: string) =>
  db.couponStock.where('couponId', '==', couponId);

/** Deals a limited coupon's copies out over its shards. */
export function createStock(work: Work, coupon: Coupon) {
  const { id: couponId, channelId, totalQty } = coupon;
  if (totalQty === null) return;

  for (const index of range(shardCount(coupon))) {
    const id = shardId(coupon, index);
    const remaining = Math.ceil((totalQty - index) / shardCount(coupon));
    work.create(work.db.couponStock.doc(id), { id, couponId, channelId, remaining });
  }
}

/** A random shard that still has a copy, if any does. It takes one read until shards run dry. */
export async function findStock(work: Work, coupon: Coupon): Promise<CouponStockShard | undefined> {
  const guess = work.db.couponStock.doc(shardId(coupon, randomInt(shardCount(coupon))));
  return (await work.get(guess)) ?? sample(await work.query(stockOf(work, coupon.id)));
}

export function takeFromStock(work: Work, { id, remaining }: CouponStockShard) {
  const ref = work.db.couponStock.doc(id);
  if (remaining > 1) work.update(ref, { remaining: remaining - 1 });
  else work.delete(ref);
}
