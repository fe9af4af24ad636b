import { finishedCoupon } from '@pipfold/domain/coupons/draft';
import type { Coupon } from '@pipfold/domain/coupons/model';
import { wordingOf } from '@pipfold/domain/coupons/wording';
import type { KindRules } from '../campaigns/kindRules';
import { windowOf } from '../campaigns/window';
import { parseOrRefuse } from '../core/dispatch';
import { startJob } from '../core/jobs';
import { alignCopiesJob } from './alignCopies';
import { createStock, stockOf } from './stock';

export const couponKind: KindRules<'coupon'> = {
  plan(call, draft) {
    const { currency, timeZone } = call.channel;
    const form = parseOrRefuse(finishedCoupon(call.channel), draft);
    const window = windowOf(call, form);

    return {
      title: form.title,
      isPublic: form.isPublic,
      window,
      create(work, content) {
        const coupon: Coupon = {
          ...content,
          ...wordingOf(form, currency),
          validFrom: window.startsAt,
          validTo: window.endsAt,
          timeZone,
          totalQty: form.totalQty,
          perMemberLimit: form.perMemberLimit,
          soldOut: false,
          withdrawn: false,
          automation: null,
        };
        work.create(work.db.coupons.doc(coupon.id), coupon);
        createStock(work, coupon);
      },
    };
  },

  setStatus: (work, { id }, status) => work.update(work.db.coupons.doc(id), { status }),

  extend(work, { id }, validTo) {
    work.update(work.db.coupons.doc(id), { validTo });
    startJob(work, alignCopiesJob, { couponId: id });
  },

  async remove(work, { id }) {
    work.delete(work.db.coupons.doc(id));
    for (const shard of await work.query(stockOf(work, id))) {
      work.delete(work.db.couponStock.doc(shard.id));
    }
  },
};
