import { addMembers } from '@pipfold/dev/seed/addMembers';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { button } from './helpers/pips';
import { collectAndRedeem, downloadBy } from './helpers/reports';
import { publishCard } from './helpers/till';

const DESKTOP = { viewport: { width: 1440, height: 900 } };

test('the log filters by cashier and kind, follows an undo, and exports what it shows', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  const [sam, zoe] = [await shop.addStaff(), await shop.addMember({ displayName: 'Zoë "Z", 陳' })];
  await shop.owner.call('addStamp', {
    channelId: shop.channelId,
    userId: zoe.id,
    stampCardId: await publishCard(shop),
  });
  await collectAndRedeem(shop, zoe, await publishCoupon(shop), sam);

  const office = await open(shop.owner, '/office/activity', DESKTOP);
  const entries = office.getByRole('button', { name: /^Zoë/ });
  const totalsOf = (name) => office.getByRole('row', { name }).getByRole('cell');
  await expect(entries).toHaveCount(5);
  await expect(totalsOf('Sam Staff')).toHaveText(['0', '1', '0', '0', '0', '0']);

  await button(office, 'Sam Staff').click();
  await expect(entries).toHaveText([/Redeemed “Weekday treat”.*by Sam Staff/]);
  await button(office, 'Stamps').click();
  await expect(office.getByText('Nothing to show')).toBeVisible();
  await button(office, 'All staff').click();
  await expect(entries).toHaveText([/Stamp 1 of 3/]);

  await office.getByRole('button', { name: /^Undo/ }).click();
  await office.getByRole('dialog').getByRole('button', { name: /^Undo/ }).click();
  await expect(entries).toHaveText([/Undone/]);
  await expect(totalsOf('Olive Owner')).toHaveText(['0', '0', '0', '0', '0', '1']);

  const { lines } = await downloadBy(office, 'Export this log');
  expect(lines).toEqual([
    '\uFEFFDate,Time,Kind,Details,Name,Member number,Cashier,Points,Undone',
    expect.stringContaining(`,"Zoë ""Z"", 陳",${zoe.memberNo},Olive Owner,,Yes`),
  ]);
});

test('the log reads on as it is scrolled', async ({ newShop, open, stack }) => {
  const shop = await newShop();
  await shop.addMember({ displayName: 'The very first' });
  await addMembers(stack.services, shop.channel, 50);

  const office = await open(shop.owner, '/office/activity');
  await office
    .getByRole('button', { name: /Joined/ })
    .first()
    .hover();
  await expect(async () => {
    await office.mouse.wheel(0, 2000);
    await expect(office.getByText('The very first')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a long export shows its progress, and can be retried when it breaks off', async ({
  newShop,
  open,
  stack,
  allowConsoleError,
}) => {
  const shop = await newShop();
  await addMembers(stack.services, shop.channel, 2100);
  const office = await open(shop.owner, '/office/members');
  const secondPage = new Promise((resolve) =>
    office.route('**/report', (route) =>
      route.request().postDataJSON()?.data.after ? resolve(route) : route.fallback(),
    ),
  );

  await button(office, 'Export these members').click();
  await expect(office.getByText('2,000 of 2,100 rows')).toBeVisible();
  allowConsoleError(/ERR_FAILED/);
  await (await secondPage).abort();
  await expect(office.getByText('The export stopped')).toBeVisible();

  await office.unroute('**/report');
  const { lines } = await downloadBy(office, 'Retry');
  expect(new Set(lines).size).toBe(2101);
  expect(lines.join()).not.toContain('@');
});
