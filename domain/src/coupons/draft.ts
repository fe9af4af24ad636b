import { z } from 'zod';
import { draftDates, draftFields } from '../campaigns/draft';
import type { Channel } from '../channels/model';
import { day, refusedAs } from '../fields';
import { addDays, dayOf, type Instant } from '../time';
import { COUPON_LIMITS } from './model';
import { BLANK_WORDING, checkOffer, offerFields, wordingFields } from './wording';

const USUAL_RUN_DAYS = 30;

/** A coupon as it is being typed. */
export const couponDraft = z.object({
  ...draftFields,
  ...draftDates,
  ...offerFields,
  terms: z.string().max(COUPON_LIMITS.terms),
  /** Null for no limit. */
  totalQty: z.int().min(1).max(COUPON_LIMITS.totalQty).nullable(),
  perMemberLimit: z.int().min(1).max(COUPON_LIMITS.perMember),
  isPublic: z.boolean(),
});

export type CouponDraft = z.infer<typeof couponDraft>;

/** A draft that is fit to publish. */
export const finishedCoupon = ({ currency }: Pick<Channel, 'currency'>) =>
  couponDraft
    .extend({ ...wordingFields, endDay: day })
    .superRefine(checkOffer(currency))
    .refine(({ startDay, endDay }) => startDay <= endDay, {
      path: ['endDay'],
      ...refusedAs('endsBeforeStart'),
    })
    .refine(({ isPublic, audience }) => !isPublic || audience === 'all', {
      path: ['audience'],
      ...refusedAs('publicNeedsAllMembers'),
    });

export const blankCoupon = (
  { timeZone }: Pick<Channel, 'timeZone'>,
  now: Instant,
): CouponDraft => ({
  ...BLANK_WORDING,
  startDay: '',
  endDay: addDays(dayOf(now, timeZone), USUAL_RUN_DAYS),
  totalQty: null,
  perMemberLimit: 1,
  audience: 'all',
  isPublic: false,
});
