import { z } from 'zod';
import { draftFields } from '../campaigns/draft';
import { line } from '../fields';
import { STAMP_ICONS, STAMP_LIMITS } from './model';

/** A card as far as it has been typed. */
export const stampCardDraft = z.object({
  ...draftFields,
  stampsRequired: z.int().min(STAMP_LIMITS.fewestStamps).max(STAMP_LIMITS.mostStamps),
  reward: z.string().max(STAMP_LIMITS.rewardLength),
  icon: z.enum(STAMP_ICONS),
  expiryDays: z.int().min(1).max(STAMP_LIMITS.expiryDays).nullable(),
});

export type StampCardDraft = z.infer<typeof stampCardDraft>;

/** A card that can be published. */
export const stampCardForm = stampCardDraft.extend({
  title: line(1, STAMP_LIMITS.titleLength),
  reward: line(1, STAMP_LIMITS.rewardLength),
});

export const BLANK_STAMP_CARD: StampCardDraft = {
  title: '',
  audience: 'all',
  stampsRequired: 10,
  reward: '',
  icon: 'star',
  expiryDays: null,
};
