import type { Coupon } from '@pipfold/domain/coupons/model';
import { refuse } from '@pipfold/domain/refusals';
import { sumBy } from 'es-toolkit';
import { endCampaign } from '../campaigns/status';
import { countOf, readAll } from '../core/database';
import type { ChannelCall, Handler } from '../core/handler';
import { startJob } from '../core/jobs';
import { requireOwn } from '../core/requireOwn';
import { transact } from '../core/transact';
import { alignCopiesJob } from './alignCopies';
import { stockOf } from './stock';

/** An automatic pip's coupon is left out: a count of its copies could give a birthday away. */
const requireManaged = (call: ChannelCall, coupon: Coupon | undefined) =>
  coupon?.automation ? refuse('notFound') : requireOwn(call, coupon);

export const countStock: Handler<'coupons.stock'> = async (call, { couponId }) => {
  const { db, now } = call;
  const coupon = requireManaged(call, (await db.coupons.doc(couponId).get()).data());
  const unused = db.couponInstances
    .where('couponId', '==', couponId)
    .where('state', '==', 'active');
  const [shards, held] = await Promise.all([
    coupon.totalQty === null ? null : readAll(stockOf(call, couponId)),
    coupon.withdrawn || now >= coupon.validTo ? 0 : countOf(unused),
  ]);
  return {
    remaining: shards && sumBy(shards, (shard) => shard.remaining),
    held,
  };
};

export const withdrawCoupon: Handler<'coupons.withdraw'> = (call, { couponId }) =>
  transact(call, async (work) => {
    const ref = work.db.coupons.doc(couponId);
    const coupon = requireManaged(call, await work.get(ref));
    if (coupon.withdrawn) return;
    if (work.now < coupon.validFrom) refuse('notLive');
    if (work.now >= coupon.validTo) refuse('couponExpired');

    work.update(ref, { withdrawn: true });
    await endCampaign(work, couponId);
    startJob(work, alignCopiesJob, { couponId });
  });
