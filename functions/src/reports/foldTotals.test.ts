import { DAY, HOUR } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { Transaction, WriteBatch } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openTill } from '../../test/till';
import { recordForPip } from '../activity/recorder';
import { readAll } from '../core/database';
import { foldTotals } from './foldTotals';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});
afterEach(() => vi.restoreAllMocks());

const fold = async () => foldTotals(await server.context());
const countsNow = async () => (await till.asOwner('report', { range: 'last12Months' })).counts;
const VIEW = { kind: 'viewed', pipId: 'welcome', count: 1, sealed: false };

describe('folding totals', () => {
  it('waits for the hour, then leaves one document a month and the same figures', async () => {
    await till.stampTimes(await till.addCard(), 3);
    const unfolded = await countsNow();
    await server.sweep();
    expect(await readAll(server.db.monthTotals)).toEqual([]);

    server.advance(HOUR);
    await server.sweep();
    expect(await readAll(server.db.dayTotals)).toEqual([]);
    expect(await readAll(server.db.monthTotals)).toMatchObject([{ month: '2027-03' }]);
    expect(await countsNow()).toEqual(unfolded);
  });

  it('carries a late use, and then its undo, back to a month that is already folded', async () => {
    const code = await till.showCoupon();
    const usedInMarch = async () => {
      server.advance(HOUR);
      await fold();
      return (await till.asOwner('report', { range: 'lastMonth' })).counts.collectsUsed;
    };
    server.advance(25 * DAY);
    await fold();

    const use = await till.redeem(await till.freshCode(code));
    expect(await usedInMarch()).toBe(1);
    await till.undo(use, { by: till.owner });
    expect(await usedInMarch()).toBe(0);
  });

  it('keeps the members of months that a report does not read, folded or not', async () => {
    const members = async () => (await till.asOwner('report', { range: 'today' })).members;
    server.advance(100 * DAY);
    expect(await members()).toBe(1);
    await fold();
    expect(await members()).toBe(1);
  });

  it('works off a backlog of many pages, however many sweeps run at once', async () => {
    await server.commit((work) => {
      for (const daysAgo of range(250))
        recordForPip({ ...work, now: work.now - daysAgo * DAY }, till.channel, VIEW);
    });
    server.advance(HOUR);
    await Promise.all([fold(), fold(), fold()]);
    expect((await countsNow()).views).toBe(250);

    await fold();
    expect(await readAll(server.db.dayTotals)).toEqual([]);
    expect((await countsNow()).views).toBe(250);
  });

  it('loses nothing that a till adds to a shard while it is being folded', async () => {
    server.advance(HOUR);
    const [{ id }] = await readAll(server.db.dayTotals);
    const { commit } = WriteBatch.prototype;
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
      await server.db.dayTotals.doc(id).update('totals.channel.joins', 2);
      return commit.call(this);
    });
    await fold();
    await fold();
    expect(await readAll(server.db.dayTotals)).toEqual([]);
    expect(await countsNow()).toEqual({ joins: 2 });
  });

  it('changes nothing in a report that has read the months and not yet the shards', async () => {
    server.advance(HOUR);
    const { get } = Transaction.prototype;
    let folded;
    vi.spyOn(Transaction.prototype, 'get').mockImplementation(function (query) {
      const answer = Promise.resolve(folded).then(() => get.call(this, query));
      folded ??= answer.then(fold);
      return answer;
    });
    expect((await till.asOwner('report', { range: 'today' })).counts).toEqual({ joins: 1 });
    expect(await readAll(server.db.dayTotals)).toEqual([]);
  });
});
