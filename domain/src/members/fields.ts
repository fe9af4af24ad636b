import { z } from 'zod';
import { line } from '../fields';
import { MEMBER_LIMITS, TIERS } from './model';
import { TAG_LIMITS, tagOf } from './tags';

export const tag = z.string().overwrite(tagOf).min(1).max(TAG_LIMITS.length);

export const tier = z.enum(TIERS);

export const search = line(0, MEMBER_LIMITS.searchLength).default('');
