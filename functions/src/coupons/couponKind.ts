import { finishedCoupon } from '@pipfold/domain/coupons/draft';
import { COUPON_LIMITS, type Coupon } from '@pipfold/domain/coupons/model';
import { wordingOf } from '@pipfold/domain/coupons/wording';
import type { KindRules } from '../campaigns/kindRules';
import { windowOf } from '../campaigns/window';
import { parseOrRefuse } from '../core/dispatch';
import type { ChannelCall } from '../core/handler';
import { startJob } from '../core/jobs';
import { requireRoom } from '../core/requireRoom';
import { alignCopiesJob } from './alignCopies';
import { createStock, stockOf } from './stock';

const runningCoupons = ({ db, channel }: ChannelCall) =>
  db.campaigns
    .where('channelId', '==', channel.id)
    .where('kind', '==', 'coupon')
    .where('status', 'in', ['live', 'scheduled']);

export const couponKind: KindRules<'coupon'> = {
  async plan(call, draft) {
    const { currency, timeZone } = call.channel;
    const form = parseOrRefuse(finishedCoupon(call.channel), draft);
    const window = windowOf(call, form);
    await requireRoom(runningCoupons(call), COUPON_LIMITS.atOnce, 'tooManyCoupons');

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

  extend(work, { id }, validTo, timeZone) {
    work.update(work.db.coupons.doc(id), { validTo, timeZone });
    startJob(work, alignCopiesJob, { couponId: id });
  },

  async remove(work, { id }) {
    work.delete(work.db.coupons.doc(id));
    for (const shard of await work.query(stockOf(work, id))) {
      work.delete(work.db.couponStock.doc(shard.id));
    }
  },
};
