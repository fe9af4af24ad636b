import { filterOf } from '@pipfold/domain/audiences/edit';
import type { Audience } from '@pipfold/domain/audiences/model';
import type { ChannelTags, Retagging } from '@pipfold/domain/members/model';
import { changeTags } from '@pipfold/domain/members/tags';
import { refuse } from '@pipfold/domain/refusals';
import { isEqual } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ChannelCall } from '../core/handler';
import { startJob, type Job, type JobStep } from '../core/jobs';
import { once } from '../core/once';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { updateMember } from './membership';

type Params = Retagging & { channelId: string };

const PAGE_SIZE = 200;

const retagged = (tags: string[], { from, to }: Retagging) =>
  changeTags(tags, { remove: [from], add: to ? [to] : [] });

/** A step in one commit, which does nothing if a faster worker has finished the job meanwhile. */
const whileRetagging =
  (
    step: (work: Work, params: Params, list: ChannelTags) => Promise<string | void> | void,
  ): JobStep<Params> =>
  (context, params) =>
    transact(context, async (work) => {
      const { channelId, ...retagging } = params;
      const list = await work.get(work.db.channelTags.doc(channelId));
      if (list && isEqual(list.retagging, retagging)) return step(work, params, list);
    });

// A retagged member no longer matches the query, so the cursor only says that there is more.
const retagMembers = whileRetagging(async (work, params) => {
  const members = await work.query(
    work.db.members
      .where('channelId', '==', params.channelId)
      .where('tags', 'array-contains', params.from)
      .limit(PAGE_SIZE),
  );
  for (const member of members) updateMember(work, member, { tags: retagged(member.tags, params) });
  return members[PAGE_SIZE - 1]?.id;
});

// A deleted tag stays in its audiences, where it matches nobody. Taking it out would widen them.
const renameInAudiences = whileRetagging(async (work, params) => {
  const { channelId, from, to } = params;
  if (!to) return;

  const { audiences, campaigns } = work.db;
  const naming = <Doc>(collection: Query<Doc>, field: string) =>
    work.query(collection.where('channelId', '==', channelId).where(field, 'array-contains', from));
  const renamed = (audience: Audience) => retagged(filterOf(audience).tags ?? [], params);

  for (const { id, filter } of await naming(audiences, 'filter.tags')) {
    work.update(audiences.doc(id), { filter: { ...filter, tags: renamed(filter) } });
  }
  for (const { id, draft } of await naming(campaigns, 'draft.audience.tags')) {
    work.update(campaigns.doc(id), { 'draft.audience.tags': renamed(draft.audience) });
  }
});

const finish = whileRetagging((work, params, { id, channelId, tags }) => {
  work.set(work.db.channelTags.doc(id), { id, channelId, tags: retagged(tags, params) });
});

export const retagJob: Job<Params> = {
  kind: 'retag',
  steps: [retagMembers, renameInAudiences, finish],
};

/** Renames or deletes a tag on every member. A channel does one of these at a time. */
export const startRetagging = (call: ChannelCall, retagging: Retagging) =>
  transact(
    call,
    once(call, async (work) => {
      const ref = work.db.channelTags.doc(call.channel.id);
      const list = await work.get(ref);
      if (!list?.tags.includes(retagging.from)) refuse('notFound');
      if (list.retagging) refuse('tagChanging');
      if (retagging.from === retagging.to) return;

      work.update(ref, { retagging });
      startJob(work, retagJob, { channelId: call.channel.id, ...retagging });
    }),
  );
