import type { AutomationForm } from '@pipfold/domain/automations/form';
import {
  automationId,
  type Automation,
  type AutomationKind,
} from '@pipfold/domain/automations/model';
import type { Channel } from '@pipfold/domain/channels/model';
import { wordingOf } from '@pipfold/domain/coupons/wording';
import { DAY } from '@pipfold/domain/time';
import { isEqual, omit } from 'es-toolkit';
import type { Handler } from '../core/handler';
import { startJob } from '../core/jobs';
import { randomId } from '../core/random';
import { spend, type RateLimit } from '../core/rateLimit';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { createLink } from '../links/createLink';
import { fillDueListJob } from './dueList';

// Switching a pip on reads every member.
const SAVES: RateLimit = { name: 'automationSaves', times: 100, per: DAY };

const NO_END = Date.UTC(9999, 0);

/** Writes the pip and coupon that carry one wording. Only a delivery lets anyone read them. */
function createContent(work: Work, channel: Channel, kind: AutomationKind, form: AutomationForm) {
  const { db, now } = work;
  const shared = { channelId: channel.id, visibility: 'granted', status: 'live' } as const;
  const pipId = randomId();
  const couponId = form.coupon && randomId();

  work.create(db.pips.doc(pipId), {
    ...shared,
    id: pipId,
    title: form.title,
    body: form.body,
    imageUrl: null,
    category: channel.category,
    publishAt: now,
    expireAt: null,
    couponId,
    automation: kind,
  });
  // The owner can read links, so one that appeared with the first share would show a delivery.
  createLink(work, channel.id, { kind: 'pip', pipId });
  if (form.coupon && couponId) {
    work.create(db.coupons.doc(couponId), {
      ...shared,
      ...wordingOf(form.coupon, channel.currency),
      id: couponId,
      validFrom: now,
      validTo: NO_END,
      timeZone: channel.timeZone,
      totalQty: null,
      perMemberLimit: 1,
      soldOut: false,
      withdrawn: false,
      automation: { kind, lastsDays: form.coupon.lastsDays },
    });
  }
  return { pipId, couponId };
}

const saysTheSame = ({ form: saved }: Automation, form: AutomationForm) =>
  isEqual(omit(saved, ['inactiveDays']), omit(form, ['inactiveDays']));

/** A coupon that stops going out can be collected for as many more days as a copy would last. */
function setCouponEnd(work: Work, { couponId, form, enabledAt }: Automation, goesOut: boolean) {
  const wentOut = enabledAt !== null;
  if (!couponId || !form.coupon || wentOut === goesOut) return;
  const validTo = goesOut ? NO_END : work.now + form.coupon.lastsDays * DAY;
  work.update(work.db.coupons.doc(couponId), { validTo });
}

export const saveAutomation: Handler<'automations.save'> = (call, { kind, enabled, form }) =>
  transact(call, async (work) => {
    const { channel, now } = call;
    const { currency } = channel;
    const id = automationId(channel.id, kind);
    const ref = work.db.automations.doc(id);
    const saved = await work.get(ref);
    await spend(work, SAVES, channel.id);

    const { pipId, couponId } =
      saved?.currency === currency && saysTheSame(saved, form)
        ? saved
        : createContent(work, channel, kind, form);
    const onSince = saved?.enabledAt ?? null;
    const enabledAt = enabled ? (onSince ?? now) : null;
    work.set(ref, { id, channelId: channel.id, kind, enabledAt, form, currency, pipId, couponId });
    if (saved) setCouponEnd(work, saved, enabled && saved.pipId === pipId);

    const movesDates = onSince === null || saved?.form.inactiveDays !== form.inactiveDays;
    if (enabled && movesDates && kind !== 'welcome') {
      startJob(work, fillDueListJob, { channelId: channel.id });
    }
  });
