import type { CouponInstance } from '@pipfold/domain/coupons/model';
import { compact } from 'es-toolkit';
import { eachDuePage, type Sweep } from '../core/sweep';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { expiryNotice } from './notices';
import { tellHolders } from './tellHolders';

/** A sweep over the unused copies whose `deadline` has come. */
function whenDue(
  deadline: 'validTo' | 'remindAt',
  act: (work: Work, copies: CouponInstance[]) => void | Promise<void>,
): Sweep {
  return (context) => {
    const { db, now } = context;
    const isDue = (copy: CouponInstance) =>
      copy.state === 'active' && (copy[deadline] ?? Infinity) <= now;

    return eachDuePage(
      db.couponInstances.where('state', '==', 'active').where(deadline, '<=', now),
      (page) =>
        transact(context, async (work) => {
          const current = await work.getAll(page.map((copy) => copy.ref));
          await act(work, compact(current).filter(isDue));
        }),
    );
  };
}

export const expireCopies = whenDue('validTo', (work, copies) => {
  for (const { id } of copies) work.update(work.db.couponInstances.doc(id), { state: 'expired' });
});

export const remindHolders = whenDue('remindAt', (work, copies) => {
  for (const { id } of copies) work.update(work.db.couponInstances.doc(id), { remindAt: null });
  const inTime = copies.filter((copy) => work.now < copy.validTo);
  return tellHolders(work, inTime, expiryNotice);
});
