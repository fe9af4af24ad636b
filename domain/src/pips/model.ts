import { isSealed, type AutomationKind } from '../automations/model';
import type { CampaignContent } from '../campaigns/model';
import type { Category } from '../channels/model';
import { tidyLine } from '../text';
import type { Instant } from '../time';

export const PIP_LIMITS = { title: 80, body: 1000, excerpt: 160, publicAtOnce: 20 } as const;

export interface Pip extends CampaignContent {
  body: string;
  imageUrl: string | null;
  category: Category;
  publishAt: Instant;
  /** Null for an automatic pip, which has no window. */
  expireAt: Instant | null;
  couponId: string | null;
  /** An automatic pip has no `Campaign`. */
  automation: AutomationKind | null;
  status: 'scheduled' | 'live' | 'expired';
}

export const hasExpired = ({ status, expireAt }: Pick<Pip, 'status' | 'expireAt'>, now: Instant) =>
  status === 'expired' || (expireAt !== null && expireAt <= now);

/** Where a pip's events are counted. Every wording of an automatic pip shares one funnel. */
export const countedAs = ({ id, automation }: Pick<Pip, 'id' | 'automation'>) => ({
  pipId: automation ?? id,
  sealed: isSealed(automation),
});

/** The start of a pip's body, as the push and the Inbox item carry it. */
export function excerptOf(body: string) {
  const characters = [...tidyLine(body)];
  const excerpt = characters.slice(0, PIP_LIMITS.excerpt).join('');
  return characters.length > PIP_LIMITS.excerpt ? `${excerpt.trimEnd()}…` : excerpt;
}
