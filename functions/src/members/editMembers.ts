import { seatId } from '@pipfold/domain/ids';
import { changeTags, TAG_LIMITS } from '@pipfold/domain/members/tags';
import { refuse } from '@pipfold/domain/refusals';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';
import { listTags, requireSettled } from './channelTags';
import { updateMember } from './membership';

export const updateMembers: Handler<'members.update'> = (
  call,
  { channelId, userIds, addTags: add, removeTags: remove, tier },
) =>
  transact(call, async (work) => {
    const { db } = work;
    const channelTags = await work.get(db.channelTags.doc(channelId));
    requireSettled(channelTags, [...add, ...remove]);

    const found = await work.getAll(
      uniq(userIds).map((id) => db.members.doc(seatId(channelId, id))),
    );
    const members = compact(found).filter((member) => member.status === 'active');
    if (members.length === 0) refuse('notFound');

    listTags(work, channelId, channelTags, add);
    for (const member of members) {
      const tags = changeTags(member.tags, { add, remove });
      if (tags.length > TAG_LIMITS.perMember)
        refuse('tooManyTags', { limit: TAG_LIMITS.perMember });

      const changes = {
        ...(!isEqual(tags, member.tags) && { tags }),
        ...(tier && tier !== member.tier && { tier }),
      };
      if (Object.keys(changes).length > 0) updateMember(work, member, changes);
    }
    return { count: members.length };
  });

export const saveNote: Handler<'members.saveNote'> = (call, { channelId, userId, note }) =>
  transact(call, async (work) => {
    const member = await work.get(work.db.members.doc(seatId(channelId, userId)));
    updateMember(work, member ?? refuse('notFound'), { note });
  });
