import { refuse } from '@pipfold/domain/refusals';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { once } from './once';
import { transact, transactWithoutLocks } from './transact';

let server, context, ref;
beforeEach(async () => {
  server = createTestServer();
  context = await server.context();
  ref = server.db.rateLimits.doc('counter');
});

async function addOne(work) {
  const count = ((await work.get(ref))?.count ?? 0) + 1;
  work.set(ref, { count });
  return count;
}

describe.each([
  ['with locks', transact],
  ['without locks', transactWithoutLocks],
])('a commit %s', (_, commit) => {
  it('writes nothing and starts nothing when it is refused', async () => {
    let started = false;
    const refused = commit(context, async (work) => {
      await addOne(work);
      work.afterCommit(async () => (started = true));
      refuse('notAllowed');
    });
    await expectRefusal(refused, 'notAllowed');
    expect([await server.read(ref), started]).toEqual([undefined, false]);
  });

  it('replaces the whole of a document that it sets', async () => {
    await ref.set({ count: 1, leftOver: true });
    await commit(context, addOne);
    expect(await server.read(ref)).toEqual({ count: 2 });
  });

  it('repeats the answer to a retry, not the work', async () => {
    const request = (receiptId) => commit(context, once({ userId: 'u', receiptId }, addOne));
    expect([await request('a'), await request('a'), await request('b')]).toEqual([1, 1, 2]);
  });
});

it('loses no update in a race without locks, and starts each effect once', async () => {
  let effects = 0;
  const race = Array.from({ length: 15 }, () =>
    transactWithoutLocks(context, (work) => {
      work.afterCommit(async () => effects++);
      return addOne(work);
    }),
  );
  expect(new Set(await Promise.all(race)).size).toBe(15);
  expect([await server.read(ref), effects]).toEqual([{ count: 15 }, 15]);
});
