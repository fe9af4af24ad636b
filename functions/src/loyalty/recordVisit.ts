import type { MemberEvent } from '@pipfold/domain/activity/model';
import type { Served } from '@pipfold/domain/counter/model';
import { withPoints } from '@pipfold/domain/loyalty/tiers';
import { hasVisitedToday, type VISIT_ACTIONS } from '@pipfold/domain/loyalty/visits';
import type { Member } from '@pipfold/domain/members/model';
import { record } from '../activity/recorder';
import type { ChannelCall } from '../core/handler';
import type { Work } from '../core/work';
import { servedBy } from '../counter/atTill';
import { updateMember } from '../members/membership';

type VisitAction = Extract<MemberEvent, { kind: (typeof VISIT_ACTIONS)[number] }>;

/** Logs what a cashier did for a member. The first action of a channel day earns its points. */
export function recordVisit(
  work: Work,
  call: ChannelCall,
  member: Member,
  action: VisitAction,
): Served {
  const { channel } = call;
  const { lastVisitAt } = member;
  const people = servedBy(call, member);
  const entry = record(work, channel, people, action);

  const opensDay = !hasVisitedToday(lastVisitAt, work.now, channel.timeZone);
  const points = opensDay ? channel.loyalty.pointsPerVisit : 0;
  if (opensDay) {
    record(work, channel, people, { kind: 'visited', first: lastVisitAt === null, points });
  }

  const standing = withPoints(member, points, channel.loyalty);
  updateMember(work, member, { ...standing, lastVisitAt: Math.max(work.now, lastVisitAt ?? 0) });
  return {
    ...standing,
    entryId: entry.id,
    at: entry.at,
    pointsEarned: points,
    promoted: standing.tier !== member.tier,
  };
}
