import { meets } from '@pipfold/domain/audiences/criteria';
import { MEMBER_LIMITS, type Member } from '@pipfold/domain/members/model';
import { parseSearch } from '@pipfold/domain/members/search';
import type { PageCursor } from '@pipfold/domain/paging';
import { omit } from 'es-toolkit';
import { activeMembers, audienceQuery, countAudience, criteriaFor } from '../audiences/query';
import type { Handler } from '../core/handler';
import { readPage, type SortedQuery } from '../core/readPage';

/** Reads until it has a page of matches, the source ends, or it has read as much as one request may. */
async function scan(
  source: SortedQuery<Member>,
  after: PageCursor | null,
  matches: (member: Member) => boolean,
) {
  const members: Member[] = [];
  let next = after;
  for (let read = 0; read < MEMBER_LIMITS.scanned; read += MEMBER_LIMITS.page) {
    const page = await readPage(source, next, MEMBER_LIMITS.page);
    members.push(...page.rows.filter(matches));
    next = page.next;
    if (!next || members.length >= MEMBER_LIMITS.page) break;
  }
  return { members, next };
}

const listed = (member: Member) => omit(member, ['searchKeys', 'audienceKeys', 'note']);

export const listMembers: Handler<'members.list'> = async (call, { audience, search, after }) => {
  const { channel } = call;
  if (!search) {
    const [{ rows, next }, count] = await Promise.all([
      readPage(audienceQuery(call, channel, audience), after, MEMBER_LIMITS.page),
      after ? null : countAudience(call, channel, audience),
    ]);
    return { members: rows.map(listed), next, count };
  }

  // A query takes one array filter. The name is the narrower, so the audience is applied here.
  const { key, matches } = parseSearch(search);
  if (!key) return { members: [], next: null, count: null };

  const criteria = criteriaFor(call, channel, audience);
  const query = activeMembers(call, channel.id)
    .where('searchKeys', 'array-contains', key)
    .orderBy('joinedAt', 'desc');
  const { members, next } = await scan(
    { query, sortedBy: ['joinedAt'] },
    after,
    (member) => matches(member) && meets(member, criteria),
  );
  return { members: members.map(listed), next, count: null };
};
