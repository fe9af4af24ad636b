import { expect, test } from '../harness/test';
import { button } from './helpers/pips';
import { publishCoupon } from './helpers/coupons';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test(
  'of a coupon with one copy, the second customer is told "Fully claimed"',
  { tag: '@check4' },
  async ({ newShop, newPerson, open }) => {
    const { owner, channelId } = await newShop();
    const office = await open(owner, '/office/campaigns?show=coupon', { channelId });
    await button(office, 'New coupon').click();
    await field(office, 'Percentage').fill('25');
    await field(office, 'Coupon title').fill('Opening week');
    await expect(office.getByRole('region', { name: 'Preview' })).toContainText(
      /25%.*Opening week/,
    );
    await button(office, 'Next').click();
    await office.getByRole('switch', { name: 'Limit the quantity' }).click();
    await field(office, 'Total quantity').fill('1');
    await button(office, 'Next').click();
    await office.getByRole('radio', { name: /^Public/ }).click();
    await button(office, 'Next').click();
    await button(office, 'Publish').click();
    await expect(office.getByRole('group', { name: 'Left to collect' })).toContainText('1 of 1');

    const first = await open(await newPerson(), `/channel/${channelId}`);
    const second = await open(await newPerson(), `/channel/${channelId}`);
    await expect(second.getByText('Collecting also joins Corner Café.')).toBeVisible();
    await button(first, 'Collect Opening week').click();
    await expect(first.getByRole('heading', { name: 'Your coupons' })).toBeVisible();

    await button(second, 'Collect Opening week').click();
    await expect(second.getByText('Fully claimed')).toBeVisible();
    await expect(office.getByRole('group', { name: 'Left to collect' })).toContainText('0 of 1');
    await second.reload();
    await expect(second.getByText('Fully claimed')).toBeVisible();
    await second.goto('/');
    await expect(second.getByText('No memberships yet')).toBeVisible();
  },
);

test("a coupon's page starts a pip that carries it to the same audience", async ({
  newShop,
  open,
  db,
}) => {
  const shop = await newShop();
  await Promise.all([shop.addMember({}, { tags: ['vip'] }), shop.addMember()]);
  const couponId = await publishCoupon(shop, { audience: { tags: ['vip'] } });
  const office = await open(shop.owner, `/office/campaign/${couponId}`);

  await office.getByRole('button', { name: /^Announce it with a pip/ }).click();
  await field(office, 'Title').fill('A treat for you');
  await field(office, 'Message').fill('This week only.');
  await button(office, 'Next').click();
  await expect(office.getByText('1 of 2 members')).toBeVisible();
  await button(office, 'Next').click();
  await button(office, 'Publish').click();

  await expect(office.getByText('got it in their Inbox')).toBeVisible();
  expect((await db.pips.get()).docs.map((pip) => pip.get('couponId'))).toEqual([couponId]);
});

test('an amount with a decimal comma is the same after the draft is reopened', async ({
  newShop,
  open,
  db,
}) => {
  const { owner, channelId } = await newShop({ currency: 'EUR', timeZone: 'Europe/Berlin' });
  const office = await open(owner, '/office/coupon-editor', { channelId, locale: 'de-DE' });
  await office.getByRole('radio', { name: 'Amount' }).click();
  await field(office, 'Amount').fill('1.250');
  await field(office, 'Coupon title').fill('Frühstück');
  await button(office, 'Next').click();
  await expect(office.getByText('That could be read two ways.')).toBeVisible();

  await field(office, 'Amount').fill('12,5');
  await expect(office.getByText('Draft saved')).toBeVisible();
  await office.reload();
  await expect(office.getByRole('region', { name: 'Preview' })).toContainText('12,50 €');
  for (const name of ['Next', 'Next', 'Next', 'Publish']) await button(office, name).click();
  await expect(office.getByRole('heading', { name: 'Frühstück', level: 1 })).toBeVisible();

  const { docs } = await db.coupons.where('channelId', '==', channelId).get();
  expect(docs.map((coupon) => coupon.data().offer.value)).toEqual([1250]);
});

test('a coupon made inside the pip editor is collected from the pip', async ({ newShop, open }) => {
  const { owner, channelId, addMember } = await newShop();
  const member = await addMember();
  const office = await open(owner, '/office/pip-editor', { channelId });
  await field(office, 'Title').fill('Buns are back');
  await field(office, 'Message').fill('Out of the oven at three.');
  await office.getByRole('button', { name: 'Attach a coupon' }).click();
  await button(office, 'Make a new coupon').click();
  await office.getByRole('radio', { name: 'Free item' }).click();
  await field(office, 'What is free').fill('cardamom bun');
  await field(office, 'Coupon title').fill('First bite');
  for (const name of ['Next', 'Next', 'Next', 'Publish']) await button(office, name).click();

  await expect(field(office, 'Title')).toHaveValue('Buns are back');
  await expect(office.getByRole('button', { name: 'Remove the coupon' })).toBeVisible();
  for (const name of ['Next', 'Next', 'Publish']) await button(office, name).click();

  const phone = await open(member, '/inbox');
  await phone.getByRole('button', { name: /Buns are back/ }).click();
  await button(phone, 'Collect First bite').click();
  await phone.getByRole('button', { name: /cardamom bun.*First bite/ }).click();
  await expect(phone.getByRole('img', { name: 'Redeem code' })).toBeVisible();
});

test('withdrawing voids a coupon that is open on a phone, and tells its holder', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  const member = await shop.addMember();
  const couponId = await publishCoupon(shop);
  const { instanceId } = await member.call('collectCoupon', { couponId });
  const phone = await open(member, `/coupon/${instanceId}`);
  await expect(phone.getByRole('img', { name: 'Redeem code' })).toBeVisible();

  const office = await open(shop.owner, `/office/campaign/${couponId}`);
  await office.getByRole('button', { name: /^Withdraw/ }).click();
  await button(office.getByRole('dialog'), 'Withdraw').click();
  await expect(office.getByText('Withdrawn. Unused copies no longer work.')).toBeVisible();

  await expect(phone.getByText('The shop took this offer back.')).toBeVisible();
  await button(phone, 'Done').click();
  await phone.getByRole('radio', { name: 'Expired' }).click();
  await expect(phone.getByText('Withdrawn by the shop')).toBeVisible();
  await phone.getByRole('tab', { name: /Inbox/ }).click();
  await expect(phone.getByText('Weekday treat was withdrawn')).toBeVisible();
});
