import { criteriaOf, type Criteria } from '@pipfold/domain/audiences/criteria';
import { keysMeeting } from '@pipfold/domain/audiences/keys';
import type { Audience } from '@pipfold/domain/audiences/model';
import type { Channel } from '@pipfold/domain/channels/model';
import type { Context } from '../core/context';
import { countOf } from '../core/database';
import { startOfDay } from '../core/zones';

export type ChannelZone = Pick<Channel, 'id' | 'timeZone'>;

type SortField = 'lastVisitAt' | 'lastActiveAt' | 'joinedAt';

export const criteriaFor = ({ now }: Context, { timeZone }: ChannelZone, audience: Audience) =>
  criteriaOf(audience, now, (day) => startOfDay(day, timeZone));

export const activeMembers = ({ db }: Context, channelId: string) =>
  db.members.where('channelId', '==', channelId).where('status', '==', 'active');

// `lastVisitAt` equals `lastActiveAt` for anyone who has visited, so it can serve both filters.
function recencyFieldOf({ visitedAfter, lastActiveBy }: Criteria) {
  if (visitedAfter !== null) return 'lastVisitAt';
  return lastActiveBy === null ? null : 'lastActiveAt';
}

/**
 * The one query for an audience: the member list, the live count and Publish all run it.
 * It always ends on the join date, so three indexes serve all 32 combinations.
 */
export function audienceQuery(context: Context, channel: ChannelZone, audience: Audience) {
  const criteria = criteriaFor(context, channel, audience);
  const { joinedFrom, lastActiveBy, visitedAfter } = criteria;
  const recency = recencyFieldOf(criteria);
  const sortedBy: SortField[] = recency ? [recency, 'joinedAt'] : ['joinedAt'];

  const keys = keysMeeting(channel.id, criteria);
  let query = context.db.members.where('audienceKeys', 'array-contains-any', keys);
  if (joinedFrom !== null) query = query.where('joinedAt', '>=', joinedFrom);
  if (recency && visitedAfter !== null) query = query.where(recency, '>', visitedAfter);
  if (recency && lastActiveBy !== null) query = query.where(recency, '<=', lastActiveBy);
  for (const field of sortedBy) query = query.orderBy(field, 'desc');
  return { query, sortedBy };
}

/** Billed as one read for each thousand members counted. */
export const countAudience = (context: Context, channel: ChannelZone, audience: Audience) =>
  countOf(audienceQuery(context, channel, audience).query);
