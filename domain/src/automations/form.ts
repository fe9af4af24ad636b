import { z } from 'zod';
import type { Channel } from '../channels/model';
import { checkOffer, wordingFields } from '../coupons/wording';
import { line, paragraphs } from '../fields';
import { PIP_LIMITS } from '../pips/model';
import { COUPON_LASTS_DAYS, INACTIVE_DAYS } from './model';

const coupon = z.object({
  ...wordingFields,
  lastsDays: z.int().min(COUPON_LASTS_DAYS.min).max(COUPON_LASTS_DAYS.max),
});

export const automationForm = z.object({
  title: line(1, PIP_LIMITS.title),
  body: paragraphs(1, PIP_LIMITS.body),
  /** Only win-back goes by it. */
  inactiveDays: z.int().min(INACTIVE_DAYS.min).max(INACTIVE_DAYS.max),
  coupon: coupon.nullable(),
});

export type AutomationForm = z.infer<typeof automationForm>;

/** The form with its offer checked too, which takes the channel's currency. */
export const finishedAutomation = ({ currency }: Pick<Channel, 'currency'>) =>
  automationForm.extend({ coupon: coupon.superRefine(checkOffer(currency)).nullable() });
