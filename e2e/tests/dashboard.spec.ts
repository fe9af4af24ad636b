import { DAY, HOUR } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { collectAndRedeem, expectFigure, figure } from './helpers/reports';
import { publishCard } from './helpers/till';

test('a new channel gets first steps in place of zeros', async ({ newShop, open }) => {
  const shop = await newShop();
  await publishCard(shop);
  const office = await open(shop.owner, '/office/dashboard');
  await expect(office.getByText('1 of 5 steps done')).toBeVisible();
  await expect(figure(office, 'Redemptions')).toBeHidden();

  await shop.addMember();
  await expect(office.getByText('2 of 5 steps done')).toBeVisible();
  await expectFigure(office, 'New members', '1');
});

test("today's figures move live, against last week, and hold through a sweep", async ({
  newShop,
  open,
  desk,
}) => {
  // From the morning, so that the test never runs over midnight.
  await desk.advanceClock(DAY + 9 * HOUR - ((await desk.now()) % DAY));
  const shop = await newShop({ timeZone: 'UTC' });
  const stampCardId = await publishCard(shop);
  const stamp = ({ id }) =>
    shop.owner.call('addStamp', { channelId: shop.channelId, stampCardId, userId: id });
  const [ana, bo] = [await shop.addMember({ displayName: 'Ana' }), await shop.addMember()];
  await stamp(bo);
  await desk.advanceClock(7 * DAY);

  const office = await open(shop.owner, '/office/dashboard');
  await expect(figure(office, 'Stamps')).toHaveText(/^Stamps\s0\svs 1 last \w+$/, {
    useInnerText: true,
  });
  await stamp(ana);
  await collectAndRedeem(shop, ana, await publishCoupon(shop));
  await expectFigure(office, 'Stamps', '1');
  await expectFigure(office, 'Redemptions', '1');
  await expect(office.getByRole('button', { name: /^Weekday treat/ })).toBeVisible();

  await desk.advanceClock(HOUR);
  await stamp(bo);
  await expectFigure(office, 'Stamps', '2');

  await figure(office, 'Redemptions').click();
  await expect(office.getByRole('heading', { name: 'Activity log' })).toBeVisible();
  await expect(office.getByRole('button', { name: /^Ana/ })).toHaveText([
    /Redeemed “Weekday treat”/,
  ]);
});
