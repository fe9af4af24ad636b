import type { ChannelTags } from '@pipfold/domain/members/model';
import { changeTags, TAG_LIMITS } from '@pipfold/domain/members/tags';
import { refuse } from '@pipfold/domain/refusals';
import type { Work } from '../core/work';

/** Half-way through a rename, only some of the members have either name. */
export function requireSettled(channelTags: ChannelTags | undefined, tags: string[]) {
  const { from, to } = channelTags?.retagging ?? {};
  if (tags.some((tag) => tag === from || tag === to)) refuse('tagChanging');
}

/** Adds the tags that are new to the channel's list. */
export function listTags(
  work: Work,
  channelId: string,
  channelTags: ChannelTags | undefined,
  add: string[],
) {
  const known = channelTags?.tags ?? [];
  const tags = changeTags(known, { add });
  if (tags.length === known.length) return;
  if (tags.length > TAG_LIMITS.perChannel) refuse('tooManyTags', { limit: TAG_LIMITS.perChannel });
  work.merge(work.db.channelTags.doc(channelId), { id: channelId, channelId, tags });
}
