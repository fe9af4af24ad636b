import { meets } from '@pipfold/domain/audiences/criteria';
import { MEMBER_LIMITS, type Member, type MemberCursor } from '@pipfold/domain/members/model';
import { parseSearch } from '@pipfold/domain/members/search';
import { refuse } from '@pipfold/domain/refusals';
import { omit } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import {
  activeMembers,
  audienceQuery,
  countAudience,
  criteriaFor,
  type SortField,
} from '../audiences/query';
import { readAll } from '../core/database';
import type { Handler } from '../core/handler';

interface Source {
  query: Query<Member>;
  sortedBy: SortField[];
}

async function readPage({ query, sortedBy }: Source, after: MemberCursor | null) {
  if (after && after.values.length !== sortedBy.length) refuse('invalidInput', { field: 'after' });

  const page = query.orderBy(FieldPath.documentId(), 'desc').limit(MEMBER_LIMITS.page);
  const members = await readAll(after ? page.startAfter(...after.values, after.id) : page);
  const last = members[MEMBER_LIMITS.page - 1];
  const next = last ? { values: sortedBy.map((field) => Number(last[field])), id: last.id } : null;
  return { members, next };
}

/** Reads until it has a page of matches, the source ends, or it has read as much as one request may. */
async function scan(
  source: Source,
  after: MemberCursor | null,
  matches: (member: Member) => boolean,
) {
  const members: Member[] = [];
  let next = after;
  for (let read = 0; read < MEMBER_LIMITS.scanned; read += MEMBER_LIMITS.page) {
    const page = await readPage(source, next);
    members.push(...page.members.filter(matches));
    next = page.next;
    if (!next || members.length >= MEMBER_LIMITS.page) break;
  }
  return { members, next };
}

const listed = (member: Member) => omit(member, ['searchKeys', 'note']);

export const listMembers: Handler<'members.list'> = async (call, { audience, search, after }) => {
  const { channel } = call;
  if (!search) {
    const [{ members, next }, count] = await Promise.all([
      readPage(audienceQuery(call, channel, audience), after),
      after ? null : countAudience(call, channel, audience),
    ]);
    return { members: members.map(listed), next, count };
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
