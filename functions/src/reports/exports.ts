import { seatId } from '@pipfold/domain/ids';
import type { PageCursor } from '@pipfold/domain/paging';
import { refuse } from '@pipfold/domain/refusals';
import { LOG_TOPICS, type ExportPage } from '@pipfold/domain/reports/model';
import { HOUR } from '@pipfold/domain/time';
import { compact, keyBy, pick, uniq } from 'es-toolkit';
import { audienceQuery } from '../audiences/query';
import { countOf, readEach } from '../core/database';
import type { ChannelCall, Handler } from '../core/handler';
import { spend } from '../core/rateLimit';
import { readPage, type SortedQuery } from '../core/readPage';
import { transactWithoutLocks } from '../core/transact';
import { spanOf } from './span';
import { readTeam } from './teamReport';

export const EXPORT_PAGE_ROWS = 2000;

// The phone holds the whole file in memory.
const MOST_ROWS = 250_000;

const PAGES = { name: 'exportPages', times: 500, per: HOUR };

async function exportPage<Doc extends { id: string }>(
  call: ChannelCall,
  source: SortedQuery<Doc>,
  after: PageCursor | null,
): Promise<ExportPage<Doc>> {
  await transactWithoutLocks(call, (work) => spend(work, PAGES, call.channel.id));

  const total = after ? null : await countOf(source.query.limit(MOST_ROWS + 1));
  if (total && total > MOST_ROWS) refuse('exportTooLarge', { limit: MOST_ROWS });
  return { ...(await readPage(source, after, EXPORT_PAGE_ROWS)), total };
}

export const exportMembers: Handler<'reports.exportMembers'> = async (call, input) => {
  const page = await exportPage(
    call,
    audienceQuery(call, call.channel, input.audience),
    input.after,
  );
  const rows = page.rows.map((member) =>
    pick(member, [
      'memberNo',
      'displayName',
      'tier',
      'points',
      'tags',
      'note',
      'joinedAt',
      'lastVisitAt',
    ]),
  );
  return { ...page, rows };
};

export const exportActivity: Handler<'reports.exportActivity'> = async (call, input) => {
  const { db, channel } = call;
  const { startsAt, endsAt } = spanOf(call, input.range);
  let entries = db.activity
    .where('channelId', '==', channel.id)
    .where('at', '>=', startsAt)
    .where('at', '<', endsAt)
    .orderBy('at', 'desc');
  if (input.topic) entries = entries.where('kind', 'in', LOG_TOPICS[input.topic]);
  if (input.cashierId) entries = entries.where('cashierId', '==', input.cashierId);
  const page = await exportPage(call, { query: entries, sortedBy: ['at'] }, input.after);

  const seats = uniq(compact(page.rows.map(({ userId }) => userId))).map((userId) =>
    db.members.doc(seatId(channel.id, userId)),
  );
  const [found, team] = await Promise.all([readEach(seats), readTeam(call)]);
  const members = keyBy(compact(found), ({ userId }) => userId);
  const cashiers = keyBy(team, ({ cashierId }) => cashierId);

  const rows = page.rows.map((entry) => {
    const member = members[entry.userId ?? ''];
    return {
      entry,
      member: member ? pick(member, ['memberNo', 'displayName']) : null,
      cashier: cashiers[entry.cashierId ?? '']?.displayName ?? null,
    };
  });
  return { ...page, rows };
};
