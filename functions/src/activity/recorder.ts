import type { ActivityEntry, MemberEvent, PipEvent, Totals } from '@pipfold/domain/activity/model';
import { tally, type Tally } from '@pipfold/domain/activity/tally';
import { negateTotals, sumTotals } from '@pipfold/domain/activity/totals';
import type { Channel } from '@pipfold/domain/channels/model';
import { HOUR, wallClock } from '@pipfold/domain/time';
import { cloneDeepWith, randomInt } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomId } from '../core/random';
import { perCommit, type Work } from '../core/work';

type ChannelClock = Pick<Channel, 'id' | 'timeZone'>;

// Busy tills and popular pips would queue on a single document.
const SHARDS_PER_DAY = 4;

/** What each commit adds to each shard, so that it writes a shard once however much it records. */
const pendingIn = perCommit(() => ({
  shard: randomInt(SHARDS_PER_DAY),
  totals: new Map<string, Totals>(),
}));

const asIncrements = (totals: Totals) =>
  cloneDeepWith(totals, (value) =>
    typeof value === 'number' ? FieldValue.increment(value) : undefined,
  );

function count(work: Work, channelId: string, tallies: Tally[]) {
  const pending = pendingIn(work);
  // Folding on the hour, not each minute, keeps it a small part of the bill.
  const foldAt = (Math.floor(work.now / HOUR) + 1) * HOUR;

  for (const { book, day, totals } of tallies) {
    const id = [channelId, book, day, pending.shard].join('_');
    const sum = sumTotals([pending.totals.get(id) ?? {}, totals]);
    pending.totals.set(id, sum);
    work.merge(work.db.dayTotals.doc(id), {
      id,
      channelId,
      book,
      day,
      foldAt,
      totals: asIncrements(sum),
    });
  }
}

function momentAt({ now }: Work, { timeZone }: ChannelClock) {
  const { day, hour } = wallClock(now, timeZone);
  return { day, hour };
}

/** Logs and counts what happened to a member, in the commit that makes it happen. */
export function record<Event extends MemberEvent>(
  work: Work,
  channel: ChannelClock,
  { userId, cashierId = null }: { userId: string; cashierId?: string | null },
  event: Event,
): ActivityEntry<Event> {
  const entry = {
    ...event,
    ...momentAt(work, channel),
    id: randomId(),
    channelId: channel.id,
    userId,
    cashierId,
    at: work.now,
    undone: false,
  };
  const isPrivate = event.kind === 'collected' && event.sealed;
  if (!isPrivate) work.create(work.db.activity.doc(entry.id), entry);
  count(work, channel.id, tally(entry));
  return entry;
}

export function recordForPip(work: Work, channel: ChannelClock, event: PipEvent) {
  count(work, channel.id, tally({ ...event, ...momentAt(work, channel) }));
}

/** Corrects an entry and moves the totals with it. `{ undone: true }` takes it out of them. */
export function amend<Entry extends ActivityEntry>(
  work: Work,
  entry: Entry,
  changes: Partial<Entry>,
) {
  const talliesOf = (version: Entry) => (version.undone ? [] : tally(version));
  const before = talliesOf(entry).map((old) => ({ ...old, totals: negateTotals(old.totals) }));
  count(work, entry.channelId, [...before, ...talliesOf({ ...entry, ...changes })]);
  work.update(work.db.activity.doc(entry.id), changes);
}
