import { DAY } from '@pipfold/domain/time';
import { range, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { expectRefusal } from '../../test/testServer';
import { openTill } from '../../test/till';
import { record } from '../activity/recorder';
import { EXPORT_PAGE_ROWS } from './exports';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});

describe('exporting members', () => {
  const exported = async (audience) =>
    (await till.asOwner('reports.exportMembers', { audience })).rows;

  it('gives those who are members now, and nothing by which to contact them', async () => {
    const contact = { email: 'zoe@example.test', phone: '+15551234567', birthMonth: 4 };
    const { memberNo } = await server.addMember(till.channel, { displayName: 'Zoë', ...contact });
    await till.leave();
    expect(await exported('all')).toEqual([
      {
        memberNo,
        displayName: 'Zoë',
        tier: 'basic',
        points: 0,
        tags: [],
        note: '',
        joinedAt: server.clock.time,
        lastVisitAt: null,
      },
    ]);
  });

  it('keeps to the audience that the list is filtered by', async () => {
    await server.addMember(till.channel, { displayName: 'Goldie', member: { tier: 'gold' } });
    server.advance(40 * DAY);
    expect(await exported({ tiers: ['gold'], inactiveDays: 30 })).toMatchObject([
      { displayName: 'Goldie' },
    ]);
  });

  it('refuses a cursor from a differently sorted export', () =>
    expectRefusal(
      till.asOwner('reports.exportMembers', {
        audience: 'all',
        after: { values: [1, 2], id: 'a' },
      }),
      'invalidInput',
    ));
});

describe('exporting the activity log', () => {
  const pageOf = (input) => till.asOwner('reports.exportActivity', { range: 'today', ...input });
  const kindsIn = async (input) => (await pageOf(input)).rows.map(({ entry }) => entry.kind).sort();

  it('names the member and the cashier, until the member deletes their account', async () => {
    await till.stamp(await till.addCard());
    const member = { displayName: 'Robin Customer', memberNo: till.member.memberNo };
    expect((await pageOf({ topic: 'stamps' })).rows).toMatchObject([
      { member, cashier: 'Sam Staff' },
    ]);

    await server.call(till.member, 'account.delete');
    await server.runJobs();
    expect((await pageOf({ topic: 'stamps' })).rows).toMatchObject([
      { member: null, entry: { userId: null } },
    ]);
  });

  it('filters by range, kind and cashier', async () => {
    server.advance(DAY);
    await till.stamp(await till.addCard(), { by: till.owner });
    await till.redeem(await till.showCoupon());
    const { cashierId } = await till.roleOf(till.cashier);

    expect(await kindsIn({})).toEqual(['collected', 'redeemed', 'stamped', 'visited']);
    expect(await kindsIn({ range: 'last7', topic: 'members' })).toEqual(['joined']);
    expect(await kindsIn({ cashierId })).toEqual(['redeemed']);
    expect(await kindsIn({ cashierId, topic: 'stamps' })).toEqual([]);
  });

  it('pages through entries of the same instant without a gap or a repeat', async () => {
    await server.commit((work) =>
      range(EXPORT_PAGE_ROWS).forEach(() =>
        record(work, till.channel, { userId: till.member.id }, { kind: 'checkedIn' }),
      ),
    );
    const first = await pageOf({});
    const second = await pageOf({ after: first.next });
    const ids = [...first.rows, ...second.rows].map(({ entry }) => entry.id);
    expect([first.total, ids.length, uniq(ids).length]).toEqual(
      Array(3).fill(EXPORT_PAGE_ROWS + 1),
    );
    expect(second.next).toBeNull();
  });

  it('refuses at once a log too long for a phone to hold', async () => {
    const counting = Object.getPrototypeOf(server.db.activity.count());
    vi.spyOn(counting, 'get').mockResolvedValueOnce({
      data: () => ({ count: 250_001 }),
    });
    await expectRefusal(pageOf({}), 'exportTooLarge');
  });
});
