import { endCampaign } from '../campaigns/status';
import type { Job } from '../core/jobs';
import { transactWithoutLocks } from '../core/transact';
import { stockOf } from './stock';

/** Follows each shard's last copy, and ends the coupon if that was the last shard. */
export const sellOutJob: Job<{ couponId: string }> = {
  kind: 'sellOut',
  steps: [
    async (context, { couponId }) => {
      if (!(await stockOf(context, couponId).limit(1).get()).empty) return;

      await transactWithoutLocks(context, async (work) => {
        const ref = work.db.coupons.doc(couponId);
        if ((await work.get(ref))?.soldOut !== false) return;
        work.update(ref, { soldOut: true });
        await endCampaign(work, couponId);
      });
    },
  ],
};
