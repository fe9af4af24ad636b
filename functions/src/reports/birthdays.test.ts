import { beforeEach, describe, expect, it } from 'vitest';
import { automate } from '../../test/automations';
import { openTill } from '../../test/till';
import { recordForPip } from '../activity/recorder';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});

const WITHHELD = { reached: null, views: null, collects: null, collectsUsed: null, shares: null };

const reportOn = (range) => till.asOwner('report', { range });

function countOn(day, kind, count) {
  server.setTime(`${day}T17:00Z`);
  const event = { kind, count, pipId: 'birthday', sealed: true };
  return server.commit((work) => recordForPip(work, till.channel, event));
}

describe('the birthday funnel', () => {
  it('is there once the pip is set up, and looks the same for nobody as for four', async () => {
    expect((await reportOn('last30')).birthdays).toBeNull();
    await automate(server, till, 'birthday');
    await countOn('2027-04-02', 'reached', 4);
    server.setTime('2027-05-10T17:00Z');
    expect((await reportOn('last12Months')).birthdays).toEqual([
      { month: '2027-03', funnel: WITHHELD },
      { month: '2027-04', funnel: WITHHELD },
    ]);
  });

  it('gives the whole month for any day of it, so that two ranges differ by nobody', async () => {
    await automate(server, till, 'birthday');
    await countOn('2027-03-11', 'reached', 6);
    await countOn('2027-03-20', 'reached', 1);
    await countOn('2027-03-20', 'viewed', 5);
    server.setTime('2027-04-10T17:00Z');
    await server.sweep();

    for (const to of ['2027-03-19', '2027-03-20']) {
      const { birthdays } = await reportOn({ from: '2027-03-01', to });
      expect(birthdays).toEqual([
        { month: '2027-03', funnel: { ...WITHHELD, reached: 7, views: 5 } },
      ]);
    }
  });

  it('changes nothing in a report while its month is running', async () => {
    await automate(server, till, 'birthday');
    await countOn('2027-03-11', 'reached', 4);
    const before = await reportOn('last30');
    await countOn('2027-03-11', 'reached', 3);
    expect(await reportOn('last30')).toEqual(before);
  });

  it('waits until the month is over in every zone that the channel could move to', async () => {
    await automate(server, till, 'birthday');
    server.setTime('2027-04-01T11:59Z');
    expect((await reportOn('last30')).birthdays).toEqual([]);
    server.setTime('2027-04-01T12:00Z');
    expect((await reportOn('last30')).birthdays).toHaveLength(1);
  });
});

it('gives any other automatic pip one exact funnel, through edits of its wording', async () => {
  await till.leave();
  for (const body of ['Hello.', 'Welcome in.']) {
    await automate(server, till, 'welcome', { body });
    await server.call(await server.addUser(), 'members.join', { channelId: till.channelId });
    await server.sweep();
  }
  expect(await reportOn('today')).toMatchObject({
    pips: [],
    automations: [{ kind: 'welcome', pip: { reached: 2 } }],
  });
});
