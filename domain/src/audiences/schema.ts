import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { day, refusedAs } from '../fields';
import { tag, tier } from '../members/fields';
import { AUDIENCE_LIMITS } from './model';

const days = z.int().min(1).max(AUDIENCE_LIMITS.days);

const tags = z
  .array(tag)
  .overwrite(uniq)
  .min(1)
  .refine(
    (list) => list.length <= AUDIENCE_LIMITS.tags,
    refusedAs('tooManyTags', { limit: AUDIENCE_LIMITS.tags }),
  );

/** Strict, because a filter that was misspelt or emptied and then ignored would reach everyone. */
export const memberFilterSchema = z
  .strictObject({
    tags,
    tiers: z.array(tier).overwrite(uniq).min(1),
    joinedAfter: day,
    inactiveDays: days,
    visitedWithinDays: days,
  })
  .partial()
  .refine((filter) => Object.values(filter).some((part) => part !== undefined));

export const audienceSchema = z.union([z.literal('all'), memberFilterSchema]);
