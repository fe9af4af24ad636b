import type { Guest } from '@pipfold/domain/counter/model';
import { hasVisitedToday } from '@pipfold/domain/loyalty/visits';
import type { Member } from '@pipfold/domain/members/model';
import { faceOf, OPEN_STATES, STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import { filterAsync, omit, pick } from 'es-toolkit';
import { isOfferedTo } from '../campaigns/grants';
import type { ChannelCall } from '../core/handler';
import type { Work } from '../core/work';
import { liveCardsOf } from '../stamps/queries';

/** All that the till shows of a member. */
export async function guestOf(
  work: Work,
  { channel }: ChannelCall,
  member: Member,
): Promise<Guest> {
  const [cards, progresses] = await Promise.all([
    work.query(liveCardsOf(work, channel.id)),
    work.query(
      work.db.stampProgress
        .where('channelId', '==', channel.id)
        .where('userId', '==', member.userId)
        .where('state', 'in', OPEN_STATES)
        .limit(STAMP_LIMITS.openProgresses),
    ),
  ]);
  const offered = await filterAsync(cards, (card) => isOfferedTo(work, card, member.userId));

  return {
    ...pick(member, ['userId', 'displayName', 'memberNo', 'tier', 'points', 'lastVisitAt']),
    visitedToday: hasVisitedToday(member.lastVisitAt, work.now, channel.timeZone),
    offered: offered.map((card) => ({ ...faceOf(card), id: card.id, expiryDays: card.expiryDays })),
    runs: progresses.map((progress) => omit(progress, ['userId'])),
  };
}
