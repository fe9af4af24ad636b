import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { VISIT_ACTIONS } from '@pipfold/domain/loyalty/visits';
import type { Member } from '@pipfold/domain/members/model';
import { amend, record } from '../activity/recorder';
import type { ChannelCall } from '../core/handler';
import type { Work } from '../core/work';
import { servedBy } from '../counter/atTill';
import { ledgerText } from '../locales/en';
import { updateMember } from '../members/membership';

type Visit = Extract<ActivityEntry, { kind: 'visited' }>;

const standing = ({ db }: Work, member: Member, kinds: readonly ActivityEntry['kind'][]) =>
  db.activity
    .where('channelId', '==', member.channelId)
    .where('userId', '==', member.userId)
    .where('undone', '==', false)
    .where('kind', 'in', kinds);

const otherThan = (entry: ActivityEntry) => (other: ActivityEntry) => other.id !== entry.id;

/** Takes a visit out of the log and the totals, and returns the points that the member has left. */
async function cancelVisit(work: Work, call: ChannelCall, member: Member, visit: Visit) {
  amend(work, visit, { undone: true });
  if (visit.first) {
    const earliest = await work.query(standing(work, member, ['visited']).orderBy('at').limit(2));
    const next = earliest.find(otherThan(visit));
    if (next?.kind === 'visited') amend(work, next, { first: true });
  }

  // Points never go below zero, and the ledger still has to add up.
  const spent = Math.max(visit.points - member.points, 0);
  if (spent > 0) {
    record(work, call.channel, servedBy(call, member), {
      kind: 'pointsAdjusted',
      points: spent,
      reason: ledgerText.writtenOff,
    });
  }
  return member.points - visit.points + spent;
}

/** Leaves the member's visits and points as they would be had `action` never happened. */
export async function takeBackVisit(
  work: Work,
  call: ChannelCall,
  member: Member,
  action: ActivityEntry,
) {
  const [ofDay, latest] = await Promise.all([
    work.query(
      standing(work, member, [...VISIT_ACTIONS, 'visited']).where('day', '==', action.day),
    ),
    work.query(standing(work, member, VISIT_ACTIONS).orderBy('at', 'desc').limit(2)),
  ]);
  const visit = ofDay.find((entry) => entry.kind === 'visited');
  const [opener] = ofDay
    .filter((entry) => entry.kind !== 'visited' && entry.id !== action.id)
    .sort((a, b) => a.at - b.at);

  if (visit && opener && opener.at > visit.at) {
    amend(work, visit, { at: opener.at, hour: opener.hour });
  }
  updateMember(work, member, {
    lastVisitAt: latest.find(otherThan(action))?.at ?? null,
    points: visit && !opener ? await cancelVisit(work, call, member, visit) : member.points,
  });
}
