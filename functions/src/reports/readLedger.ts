import type { Book } from '@pipfold/domain/activity/model';
import { ledgerOf } from '@pipfold/domain/reports/months';
import { monthOf } from '@pipfold/domain/reports/range';
import type { Day } from '@pipfold/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { ChannelCall } from '../core/handler';

/** A call whose reads all see the database as it was at one moment. */
export type SnapshotCall = ChannelCall & { snapshot: Transaction };

/** Without this, a fold between two reads would count its shards twice or not at all. */
export const atOneMoment = <Result>(
  call: ChannelCall,
  read: (call: SnapshotCall) => Promise<Result>,
) => call.firestore.runTransaction((snapshot) => read({ ...call, snapshot }), { readOnly: true });

/** The channel's totals in one book, for `since` and every day after it. */
export async function readLedger({ db, channel, snapshot }: SnapshotCall, book: Book, since: Day) {
  async function inBook<Doc>(query: Query<Doc>) {
    const ours = query.where('channelId', '==', channel.id).where('book', '==', book);
    return (await snapshot.get(ours)).docs.map((doc) => doc.data());
  }

  const [months, shards] = await Promise.all([
    inBook(db.monthTotals.where('month', '>=', monthOf(since))),
    inBook(db.dayTotals.where('day', '>=', since)),
  ]);
  return ledgerOf(months, shards);
}
