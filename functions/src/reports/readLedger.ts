import type { Book } from '@pipfold/domain/activity/model';
import { ledgerOf } from '@pipfold/domain/reports/months';
import { monthOf } from '@pipfold/domain/reports/range';
import type { Day } from '@pipfold/domain/time';
import { sumBy } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { ChannelCall } from '../core/handler';

/** A call whose reads all see the database as it was at one moment. */
export type SnapshotCall = ChannelCall & { snapshot: Transaction };

/** Without this, a fold between two reads would count its shards twice or not at all. */
export const atOneMoment = <Result>(
  call: ChannelCall,
  read: (call: SnapshotCall) => Promise<Result>,
) => call.firestore.runTransaction((snapshot) => read({ ...call, snapshot }), { readOnly: true });

const inBook = <Doc>({ channel }: ChannelCall, book: Book, totals: Query<Doc>) =>
  totals.where('channelId', '==', channel.id).where('book', '==', book);

/** The channel's totals in one book: the months from `since` on, and all that is not yet folded. */
export async function readLedger(call: SnapshotCall, book: Book, since: Day) {
  const { db, snapshot } = call;
  const read = async <Doc>(totals: Query<Doc>) =>
    (await snapshot.get(inBook(call, book, totals))).docs.map((doc) => doc.data());

  const [months, shards] = await Promise.all([
    read(db.monthTotals.where('month', '>=', monthOf(since))),
    read(db.dayTotals),
  ]);
  return ledgerOf(months, shards);
}

/** The members gained in the months that `readLedger` leaves out. */
export async function membersCarriedOver(call: SnapshotCall, since: Day) {
  const earlier = inBook(call, 'open', call.db.monthTotals.where('month', '<', monthOf(since)));
  const { docs } = await call.snapshot.get(earlier.select('month', 'netJoins'));
  return sumBy(docs, (month) => month.get('netJoins') as number);
}
