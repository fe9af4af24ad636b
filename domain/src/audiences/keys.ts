import { TIERS, type Member } from '../members/model';
import type { Criteria } from './criteria';

/*
 * Firestore allows a query 100 filters, and counts each again for every pair of tag and tier.
 * One key stands for channel, status, tier and tag, which leaves room for the dates.
 */

const ANY = '';

const keysFor = (channelId: string, tiers: readonly string[], tags: string[]) =>
  tiers.flatMap((tier) => tags.map((tag) => `${channelId}/${tier}/${tag}`));

type Keyed = Pick<Member, 'channelId' | 'status' | 'tier' | 'tags'>;

export const audienceKeysOf = ({ channelId, status, tier, tags }: Keyed) =>
  status === 'active' ? keysFor(channelId, [ANY, tier], [ANY, ...tags]) : [];

/** A member has one of these keys if their tier and tags meet the criteria. */
export function keysMeeting(channelId: string, { tiers, tags }: Pick<Criteria, 'tiers' | 'tags'>) {
  const isEveryTier = TIERS.every((tier) => tiers.includes(tier));
  return keysFor(channelId, isEveryTier ? [ANY] : tiers, tags ?? [ANY]);
}
