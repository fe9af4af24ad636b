import { TIERS, type Member, type Tier } from '../members/model';
import { DAY, type Day, type Instant } from '../time';
import { filterOf } from './edit';
import type { Audience } from './model';

/** An audience at one moment. The server's query and `meets` are both written from this. */
export interface Criteria {
  tags: string[] | null;
  tiers: readonly Tier[];
  joinedFrom: Instant | null;
  lastActiveBy: Instant | null;
  visitedAfter: Instant | null;
}

export function criteriaOf(
  audience: Audience,
  now: Instant,
  startOf: (day: Day) => Instant,
): Criteria {
  const filter = filterOf(audience);
  const ago = (days?: number) => (days === undefined ? null : now - days * DAY);
  return {
    tags: filter.tags ?? null,
    tiers: filter.tiers ?? TIERS,
    joinedFrom: filter.joinedAfter === undefined ? null : startOf(filter.joinedAfter),
    lastActiveBy: ago(filter.inactiveDays),
    visitedAfter: ago(filter.visitedWithinDays),
  };
}

export const meets = (
  member: Member,
  { tags, tiers, joinedFrom, lastActiveBy, visitedAfter }: Criteria,
) =>
  member.status === 'active' &&
  tiers.includes(member.tier) &&
  (tags === null || tags.some((tag) => member.tags.includes(tag))) &&
  (joinedFrom === null || member.joinedAt >= joinedFrom) &&
  (lastActiveBy === null || member.lastActiveAt <= lastActiveBy) &&
  (visitedAfter === null || (member.lastVisitAt !== null && member.lastVisitAt > visitedAfter));
