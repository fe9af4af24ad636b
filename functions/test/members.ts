import { audienceKeysOf } from '@pipfold/domain/audiences/keys';
import { seatId } from '@pipfold/domain/ids';
import { searchKeysOf } from '@pipfold/domain/members/search';

/** Writes only the channel's half of many memberships, which is all that lists and audiences read. */
export function writeMembers(server, channelId, list) {
  const members = list.map((fields, index) => {
    const member = {
      id: seatId(channelId, `user${index}`),
      channelId,
      userId: `user${index}`,
      displayName: 'Robin Customer',
      memberNo: String(100_000 + index),
      tier: 'basic',
      points: 0,
      tags: [],
      note: '',
      joinedAt: server.clock.time,
      lastVisitAt: null,
      status: 'active',
      ...fields,
    };
    const lastActiveAt = member.lastVisitAt ?? member.joinedAt;
    const keys = { searchKeys: searchKeysOf(member), audienceKeys: audienceKeysOf(member) };
    return { ...member, lastActiveAt, ...keys };
  });
  const tags = [...new Set(members.flatMap((member) => member.tags))].sort();

  return server.commit((work) => {
    for (const member of members) work.set(work.db.members.doc(member.id), member);
    work.set(work.db.channelTags.doc(channelId), { id: channelId, channelId, tags });
    return members;
  });
}

/** Every page of a member list. */
export async function listPages(server, { owner, channelId }, input = {}) {
  const pages = [];
  do {
    const after = pages.at(-1)?.next;
    pages.push(
      await server.call(owner, 'members.list', { channelId, audience: 'all', ...input, after }),
    );
  } while (pages.at(-1).next);
  return pages;
}
