import { filterOf } from '@pipfold/domain/audiences/edit';
import { AUDIENCE_LIMITS, type Audience } from '@pipfold/domain/audiences/model';
import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import { requireSettled } from '../members/channelTags';
import { audienceQuery, type ChannelZone } from './query';

/**
 * The user ids in an audience, from one snapshot and at one read each. A filter that matches
 * nobody is refused. "All members" may be nobody yet, since it stays open to later joiners.
 */
export async function recipientsOf(context: Context, channel: ChannelZone, audience: Audience) {
  const { tags } = filterOf(audience);
  if (tags) requireSettled((await context.db.channelTags.doc(channel.id).get()).data(), tags);

  const limit = AUDIENCE_LIMITS.recipients;
  const { query, sortedBy } = audienceQuery(context, channel, audience);
  // The SDK needs the sort fields to resume a stream that breaks.
  const { docs } = await query
    .select('userId', ...sortedBy)
    .limit(limit + 1)
    .get();

  if (docs.length > limit) refuse('audienceTooLarge', { limit });
  if (docs.length === 0 && audience !== 'all') refuse('audienceEmpty');
  return docs.map((doc) => doc.get('userId') as string);
}
