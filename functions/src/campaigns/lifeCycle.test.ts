import { DAY, HOUR } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { campaignOf, draftPip, onCampaign, publishPip, recipientsOf } from '../../test/campaigns';
import { draftCoupon, publishCoupon } from '../../test/coupons';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

const TOMORROW = {
  startDay: '2027-03-11',
  startTime: '08:00',
  endDay: '2027-03-11',
  endTime: '12:00',
};

let server, shop, member;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  member = await server.addMember(shop.channel, { member: { tags: ['vip'] } });
});

const call = (verb, id, more) => onCampaign(server, shop, `campaigns.${verb}`, id, more);
const pipOf = (id) => server.read(server.db.pips.doc(id));
const statusesOf = async (id) => [(await campaignOf(server, id)).status, (await pipOf(id)).status];

function sweepAt(iso) {
  server.setTime(iso);
  return server.sweep();
}

describe('the dates', () => {
  it('take a pip from scheduled to live to expired', async () => {
    const id = await publishPip(server, shop, TOMORROW);

    await sweepAt('2027-03-11T12:59:59Z');
    expect(await statusesOf(id)).toEqual(['scheduled', 'scheduled']);
    expect(server.pushes).toEqual([]);

    await sweepAt('2027-03-11T13:00:00Z');
    expect(await statusesOf(id)).toEqual(['live', 'live']);
    expect(await recipientsOf(server, id)).toEqual([member.id]);

    await sweepAt('2027-03-11T17:00:00Z');
    expect(await statusesOf(id)).toEqual(['ended', 'expired']);
  });

  it.each([
    ['2027-03-13', '2027-03-13T14:00:00Z'],
    ['2027-03-14', '2027-03-14T13:00:00Z'],
  ])('put 09:00 in New York on %s at %s', async (startDay, instant) => {
    const id = await publishPip(server, shop, { startDay, startTime: '09:00' });
    expect((await pipOf(id)).publishAt).toBe(Date.parse(instant));
  });

  it('send once at a time that the clocks show twice, with sweeps that overlap', async () => {
    await publishPip(server, shop, {
      startDay: '2027-11-07',
      startTime: '01:30',
      endDay: '2027-11-08',
    });

    server.setTime('2027-11-07T05:30:00Z');
    await Promise.all([server.sweep(), server.sweep()]);
    expect(server.pushes).toHaveLength(1);
    await sweepAt('2027-11-07T06:30:00Z');
    expect(server.pushes).toHaveLength(1);
  });

  it('make a start that has passed mean now', async () => {
    const id = await publishPip(server, shop, { startDay: '2027-03-01' });
    expect(await pipOf(id)).toMatchObject({ status: 'live', publishAt: server.clock.time });
  });

  it('expire a pip unsent when the first sweep comes after its window', async () => {
    const id = await publishPip(server, shop, TOMORROW);
    await sweepAt('2027-03-11T18:00:00Z');

    expect(await statusesOf(id)).toEqual(['ended', 'expired']);
    expect(await recipientsOf(server, id)).toEqual([]);
    expect((await campaignOf(server, id)).send).toMatchObject({
      state: 'done',
      reach: { stopped: 1 },
    });
  });

  it('decide what an owner may do, however late the sweep is', async () => {
    const id = await publishPip(server, shop, TOMORROW);
    await expectRefusal(call('end', id), 'notLive');

    server.setTime('2027-03-11T13:00:00Z');
    await expectRefusal(call('unschedule', id), 'notScheduled');

    server.setTime('2027-03-11T17:00:00Z');
    await expectRefusal(call('extend', id, { endDay: '2027-04-01' }), 'notLive');
  });
});

describe('a live campaign', () => {
  it('can be ended early, for good', async () => {
    const id = await publishPip(server, shop);
    server.advance(HOUR);
    await call('end', id);

    expect(await pipOf(id)).toMatchObject({ status: 'expired', expireAt: server.clock.time });
    await expectRefusal(call('extend', id, { endDay: '2027-04-01' }), 'notLive');
  });

  it('can be extended but not shortened, and tells nobody again', async () => {
    const id = await publishPip(server, shop, { endDay: '2027-03-12' });
    for (const endDay of ['2027-03-11', '2027-03-12']) {
      await expectRefusal(call('extend', id, { endDay }), 'extendOnly');
    }
    await call('extend', id, { endDay: '2027-03-31' });

    await sweepAt('2027-04-01T03:59:59Z');
    expect(await statusesOf(id)).toEqual(['live', 'live']);
    await sweepAt('2027-04-01T04:00:00Z');
    expect(await statusesOf(id)).toEqual(['ended', 'expired']);
    expect(server.pushes).toHaveLength(1);
  });
});

describe('going back to draft', () => {
  it('stops a scheduled pip and forgets its recipients', async () => {
    const id = await publishPip(server, shop, { startDay: '2027-03-11' });
    await call('unschedule', id);
    server.advance(DAY);
    await server.sweep();

    expect(await campaignOf(server, id)).toMatchObject({ status: 'draft', recipientCount: null });
    expect(await pipOf(id)).toBeUndefined();
    expect(await readAll(server.db.recipientPages)).toEqual([]);
    expect(server.pushes).toEqual([]);
  });

  it('lets a pip be published again at once, to its new audience alone', async () => {
    const gold = await server.addMember(shop.channel, { member: { tier: 'gold' } });
    const id = await publishPip(server, shop, { startDay: '2027-03-11' });
    await call('unschedule', id);
    await call('publish', id, {
      kind: 'pip',
      draft: draftPip(server, { audience: { tiers: ['gold'] } }),
    });
    await server.runJobs();

    expect(await recipientsOf(server, id)).toEqual([gold.id]);
  });

  it('takes a coupon’s grants back before it can be published again', async () => {
    const gold = await server.addMember(shop.channel, { member: { tier: 'gold' } });
    const id = await publishCoupon(server, shop, {
      audience: { tags: ['vip'] },
      startDay: '2027-03-11',
    });
    const again = { kind: 'coupon', draft: draftCoupon(server, { audience: { tiers: ['gold'] } }) };

    await call('unschedule', id);
    await expectRefusal(call('publish', id, again), 'busy');
    await server.runJobs();
    await call('publish', id, again);
    await server.runJobs();

    expect(await readAll(server.db.grants)).toMatchObject([{ userId: gold.id }]);
  });
});
