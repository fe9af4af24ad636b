import { DAY } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { automate, GIFT } from '../../test/automations';
import { publishPip } from '../../test/campaigns';
import { collect } from '../../test/coupons';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

// What firestore.rules opens to an owner, but for the totals, of which they read one book.
const OWNER_READS = `activity audiences automations campaigns channels channelTags coupons links
  members pips staffRoles stampCards stampProgress`.split(/\s+/);

let server, shop, birthday;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  birthday = await automate(server, shop, 'birthday', { coupon: GIFT });
});

const reportFor = (from, to) => shop.asOwner('report', { range: { from, to } });

const allTheOwnerSees = () =>
  Promise.all([
    ...OWNER_READS.map((name) => readAll(server.db[name])),
    readAll(server.db.dayTotals.where('book', '==', 'open')),
    readAll(server.db.monthTotals.where('book', '==', 'open')),
    reportFor('2027-03-10', '2027-03-10'),
    shop.asOwner('channels.countLosses'),
  ]);

async function celebrate(members) {
  for (const member of members) {
    await server.call(member, 'account.saveProfile', {
      displayName: member.displayName,
      birthMonth: 3,
    });
  }
  await server.runJobs();
  await server.sweep();
  for (const member of members) {
    for (const name of ['pips.view', 'links.forPip', 'links.countShare']) {
      await server.call(member, name, birthday);
    }
    await collect(server, member, birthday.couponId, birthday.pipId);
  }
}

const addMembers = (count) => Promise.all(range(count).map(() => server.addMember(shop.channel)));

describe('a birthday', () => {
  it.each([0, 6])('changes nothing that the owner can see, after %i others', async (earlier) => {
    const [watched, ...others] = await addMembers(earlier + 1);
    await celebrate(others);
    const before = await allTheOwnerSees();
    await celebrate([watched]);
    expect(await allTheOwnerSees()).toEqual(before);
  });

  it.each([
    [4, null],
    [5, 5],
  ])('of %i people is reported as %s for any day of the finished month', async (people, shown) => {
    await celebrate(await addMembers(people));
    server.advance(30 * DAY);
    for (const day of ['2027-03-10', '2027-03-11']) {
      expect((await reportFor(day, day)).birthdays).toMatchObject([
        { month: '2027-03', funnel: { reached: shown, views: shown, collects: shown } },
      ]);
    }
  });

  it('cannot be found by asking after its pip or its coupon', async () => {
    const { couponId, pipId } = birthday;
    await celebrate(await addMembers(1));
    for (const name of [
      'coupons.stock',
      'coupons.withdraw',
      'pips.recipients',
      'reports.campaign',
    ]) {
      await expectRefusal(
        shop.asOwner(name, { couponId, campaignId: pipId }),
        expect.stringMatching(/notFound|invalidInput/),
      );
    }
    await expectRefusal(publishPip(server, shop, { couponId }), 'couponUnavailable');
  });
});
