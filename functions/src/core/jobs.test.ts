import { MINUTE } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/testServer';
import { readAll } from './database';
import { runJob } from './jobRunner';
import { eachPage, startJob } from './jobs';

let server;
beforeEach(() => void (server = createTestServer()));

async function queue(...steps) {
  const job = { kind: 'test', steps };
  await server.commit((work) => startJob(work, job, {}));
  const [{ id }] = await readAll(server.db.jobs);
  return async () => runJob(await server.context(), [job], id);
}

describe('a job', () => {
  it('resumes at the page where it failed, and removes itself when done', async () => {
    await server.commit((work) => {
      for (const n of range(450)) work.create(work.db.pipViews.doc(`v${n}`), { channelId: 'c' });
    });
    const pageSizes = [];
    let failures = 1;
    const run = await queue(
      eachPage(
        ({ db }) => db.pipViews.where('channelId', '==', 'c'),
        async (_, page) => {
          if (pageSizes.length === 1 && failures-- > 0) throw new Error('crash');
          pageSizes.push(page.length);
        },
      ),
    );

    await run();
    expect(await readAll(server.db.jobs)).toMatchObject([{ failures: 1 }]);
    await run();
    expect(pageSizes).toEqual([200, 200, 50]);
    expect(await readAll(server.db.jobs)).toEqual([]);
  });

  it('runs once when two workers start it together', async () => {
    let runs = 0;
    const run = await queue(async () => void runs++);
    await Promise.all([run(), run(), run()]);
    expect(runs).toBe(1);
  });

  it('passes to another worker only when its lease has run out', async () => {
    const seen = [];
    const run = await queue(
      async () => {
        if (seen.push('first step') > 1) return;
        await run();
        seen.push('still leased');
        server.advance(2 * MINUTE);
        await run();
      },
      async () => void seen.push('second step'),
    );
    await run();
    expect(seen).toEqual(['first step', 'still leased', 'first step', 'second step']);
  });
});
