import { catchUp } from '@pipfold/domain/coupons/copies';
import type { CouponInstance } from '@pipfold/domain/coupons/model';
import { compact } from 'es-toolkit';
import type { Context } from '../core/context';
import { eachPage, type Job } from '../core/jobs';
import { transact } from '../core/transact';
import { withdrawalNotice } from './notices';
import { tellHolders } from './tellHolders';

/** Carries a coupon's extension or withdrawal over to those of `copies` that lag behind it. */
export async function alignCopies(context: Context, couponId: string, copies: CouponInstance[]) {
  const { db } = context;
  const coupon = (await db.coupons.doc(couponId).get()).data();
  const lagging = copies.filter((copy) => coupon && catchUp(copy, coupon));
  if (!coupon || lagging.length === 0) return;

  await transact(context, async (work) => {
    const current = await work.getAll(lagging.map(({ id }) => db.couponInstances.doc(id)));
    const voided: CouponInstance[] = [];
    for (const copy of compact(current)) {
      const changes = catchUp(copy, coupon);
      if (changes) work.update(db.couponInstances.doc(copy.id), changes);
      if (changes?.state === 'withdrawn') voided.push(copy);
    }
    await tellHolders(work, voided, withdrawalNotice);
  });
}

export const alignCopiesJob: Job<{ couponId: string }> = {
  kind: 'alignCopies',
  steps: [
    eachPage(
      ({ db }, { couponId }) => db.couponInstances.where('couponId', '==', couponId),
      (context, page, { couponId }) =>
        alignCopies(
          context,
          couponId,
          page.map((copy) => copy.data()),
        ),
    ),
  ],
};
