import { sumTotals } from '@pipfold/domain/activity/totals';
import { DAY, MINUTE } from '@pipfold/domain/time';
import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  addCrowd,
  campaignOf,
  draftPip,
  idsOf,
  onCampaign,
  publishOnly,
  recipientsOf,
} from '../../test/campaigns';
import { runLateJobs } from '../../test/races';
import { createTestServer } from '../../test/testServer';
import { readAll } from '../core/database';
import { pageRef, RECIPIENTS_PER_PAGE } from './recipients';
import { sendJob } from './sendJob';

const CROWD = RECIPIENTS_PER_PAGE + 5;
const PAST_THE_LEASE = 5 * MINUTE;
const COMMITS = ['the first page', 'the second page', 'the finish'];

const fail = () => Promise.reject(new Error('The connection broke.'));

let server, firestore, shop, crowd, id;

beforeAll(async () => {
  server = createTestServer();
  ({ firestore } = await server.context());
  shop = await server.addChannel();
  crowd = await addCrowd(server, shop.channel, CROWD);
});

beforeEach(async () => {
  server.advance(DAY);
  server.pushes.length = 0;
  id = await publishOnly(server, shop, 'pip', draftPip(server));
});

/** Hands the worker's commit number `index` to `breakIt`, which may or may not carry it out. */
function breakCommit(index, breakIt) {
  const run = firestore.runTransaction.bind(firestore);
  let commits = 0;
  const spy = vi
    .spyOn(firestore, 'runTransaction')
    .mockImplementation((body) => (commits++ === index ? breakIt(() => run(body)) : run(body)));
  onTestFinished(() => spy.mockRestore());
}

async function resumeTwiceAtOnce() {
  server.advance(PAST_THE_LEASE);
  await Promise.all([server.runJobs(), server.runJobs()]);
}

async function expectSentExactlyOnce() {
  const everyone = idsOf(crowd);
  expect(await recipientsOf(server, id)).toEqual(everyone);
  expect(server.pushes.map(({ userId }) => userId).sort()).toEqual(everyone);

  const users = await firestore.getAll(...everyone.map((userId) => server.db.users.doc(userId)));
  expect(new Set(users.map((user) => user.get('pushes.count')))).toEqual(new Set([1]));

  const { send } = await campaignOf(server, id);
  expect([send.state, send.reach]).toEqual(['done', { pushed: CROWD }]);
  const shards = await readAll(server.db.dayTotals);
  expect(sumTotals(shards.map(({ totals }) => totals)).pips[id]).toEqual({ reached: CROWD });
  expect(await readAll(server.db.jobs)).toEqual([]);
}

describe.each([...COMMITS.entries()].map(([index, name]) => ({ index, name })))(
  'a send that breaks at $name',
  ({ index }) => {
    it('before the commit is still sending, and then loses and repeats nothing', async () => {
      breakCommit(index, fail);
      await server.runJobs();
      expect((await campaignOf(server, id)).send.state).toBe('sending');

      await resumeTwiceAtOnce();
      await expectSentExactlyOnce();
    });

    it('after the commit gives everyone the item, and nobody a second push', async () => {
      breakCommit(index, (commit) => commit().then(fail));
      await server.runJobs();
      await resumeTwiceAtOnce();

      expect(await recipientsOf(server, id)).toEqual(idsOf(crowd));
      expect(new Set(server.pushes.map(({ userId }) => userId)).size).toBe(server.pushes.length);
      expect((await campaignOf(server, id)).send).toMatchObject({
        state: 'done',
        reach: { pushed: CROWD },
      });
    });

    it('by stalling is taken over, and repeats nothing when it wakes', async () => {
      const stalled = new Promise((handOver) =>
        breakCommit(index, (commit) => new Promise(handOver).then(commit)),
      );
      const firstWorker = server.runJobs();
      const wake = await stalled;

      await resumeTwiceAtOnce();
      wake();
      await firstWorker;
      await expectSentExactlyOnce();
    });
  },
);

describe('a send', () => {
  it('goes on from its cursor where it has more pages than one step takes', async () => {
    const [job] = await readAll(server.db.jobs);
    const { sendId } = job.params;
    const pages = chunk(idsOf(crowd), 10);
    await server.commit((work) => {
      for (const [index, userIds] of pages.entries()) {
        work.set(pageRef(work, sendId, index), { sendId, userIds, state: 'waiting' });
      }
      work.update(work.db.jobs.doc(job.id), { 'params.pages': pages.length });
    });

    breakCommit(22, fail);
    await server.runJobs();
    expect(await readAll(server.db.jobs)).toMatchObject([{ cursor: '20' }]);
    await resumeTwiceAtOnce();
    await expectSentExactlyOnce();
  });

  it('goes out once, and leaves no spare pages, where Publish broke after freezing', async () => {
    await onCampaign(server, shop, 'campaigns.end', id);
    id = randomUUID();
    const publish = () =>
      onCampaign(server, shop, 'campaigns.publish', id, { kind: 'pip', draft: draftPip(server) });

    breakCommit(1, fail);
    await expect(publish()).rejects.toThrow('The connection broke.');
    await publish();
    await runLateJobs(server);
    await expectSentExactlyOnce();
    const pages = server.db.recipientPages.where('channelId', '==', shop.channelId);
    expect((await readAll(pages)).filter(({ state }) => state === 'waiting')).toEqual([]);
  });

  it('repeats nothing when two workers are on the same pages at the same time', async () => {
    const [{ params }] = await readAll(server.db.jobs);
    const context = await server.context();
    const [sendPages] = sendJob.steps;

    await Promise.all([sendPages(context, params, null), server.runJobs()]);
    await context.background.settled();
    await expectSentExactlyOnce();
  });

  it('stops when its pip is ended, and counts the rest as skipped', async () => {
    breakCommit(1, fail);
    await server.runJobs();
    await onCampaign(server, shop, 'campaigns.end', id);
    await server.runJobs();

    const pushed = (await recipientsOf(server, id)).length;
    expect(pushed).toBeLessThan(CROWD);
    expect((await campaignOf(server, id)).send.reach).toEqual({ pushed, stopped: CROWD - pushed });
  });
});
