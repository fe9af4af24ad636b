import { z } from 'zod';
import { draftDates, draftFields } from '../campaigns/draft';
import { CATEGORIES, type Channel } from '../channels/model';
import { day, id, line, paragraphs, refusedAs } from '../fields';
import { imageUrl } from '../media/operations';
import { addDays, dayOf, type Instant } from '../time';
import { PIP_LIMITS } from './model';

const timeOrNone = z.iso.time({ precision: -1 }).or(z.literal(''));

/** A pip as far as it has been written. */
export const pipDraft = z.object({
  ...draftFields,
  ...draftDates,
  startTime: timeOrNone,
  /** None means the end of the day. */
  endTime: timeOrNone,
  body: z.string().max(PIP_LIMITS.body),
  imageUrl: imageUrl.nullable(),
  category: z.enum(CATEGORIES),
  couponId: id.nullable(),
  /** Leaves out the members who could not collect the coupon. */
  onlyCouponAudience: z.boolean(),
  isPublic: z.boolean(),
  measured: z.boolean(),
});

export type PipDraft = z.infer<typeof pipDraft>;

export const pipMessage = z.object({
  title: line(1, PIP_LIMITS.title),
  body: paragraphs(1, PIP_LIMITS.body),
});

const endsAfterItStarts = ({ startDay, startTime, endDay, endTime }: PipDraft) =>
  `${endDay}T${endTime || '24:00'}` > `${startDay}T${startTime}` || startDay === '';

/** A pip that can be published. */
export const pipForm = pipDraft
  .extend({ ...pipMessage.shape, startDay: day.or(z.literal('')), endDay: day })
  .refine(endsAfterItStarts, { path: ['endDay'], ...refusedAs('endsBeforeStart') })
  .refine(({ isPublic, measured }) => !(isPublic && measured), {
    path: ['measured'],
    ...refusedAs('publicCannotBeMeasured'),
  });

export const USUAL_PIP_DAYS = 7;

export const blankPip = (
  { category, timeZone }: Pick<Channel, 'category' | 'timeZone'>,
  now: Instant,
): PipDraft => ({
  title: '',
  body: '',
  imageUrl: null,
  category,
  couponId: null,
  onlyCouponAudience: false,
  audience: 'all',
  isPublic: false,
  measured: false,
  startDay: '',
  startTime: '09:00',
  endDay: addDays(dayOf(now, timeZone), USUAL_PIP_DAYS),
  endTime: '',
});
