import { addCards } from '@pipfold/dev/seed/addCards';
import { seatId } from '@pipfold/domain/ids';
import { addDays, dayOf, MINUTE } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { button } from './helpers/pips';
import { publishCard } from './helpers/till';
import { memberQrOn, walletCards } from './helpers/wallet';

let shop, channelId, maya;
test.beforeEach(async ({ newShop }) => {
  shop = await newShop();
  channelId = shop.channelId;
  maya = await shop.addMember({ displayName: 'Maya Chen' });
});

const stamp = (stampCardId) =>
  shop.owner.call('addStamp', { channelId, userId: maya.id, stampCardId });
const tap = (page, name) => button(page, name).click();
const savedUser = async (db) => (await db.users.doc(maya.id).get()).data();

test('the member code is one tap from an empty Wallet, and shows the card that a till adds', async ({
  open,
  newPerson,
}) => {
  const stranger = await newPerson({ displayName: 'Noor' });
  const page = await open(stranger);
  await expect(page.getByText('No memberships yet')).toBeVisible();

  await tap(page, 'Show my code');
  await expect(memberQrOn(page)).toBeVisible();
  await shop.owner.call('counter.addMember', { channelId, memberCode: stranger.memberCode });

  await expect(page.getByRole('main').getByRole('status')).toContainText('Corner Café');
});

test('stamps, points and the reward arrive while the Wallet is open', async ({ open, desk }) => {
  const stampCardId = await publishCard(shop);
  const page = await open(maya);
  const card = walletCards(page);
  await expect(card).toContainText(`0 pointsNo. ${maya.memberNo}Basic`);

  for (const count of ['1 of 3', '2 of 3', '3 of 3']) {
    await stamp(stampCardId);
    await expect(card).toContainText(count);
    await expect(card).toContainText(/[12]0 points/);
    await desk.advanceClock(10 * MINUTE);
  }

  await page
    .getByRole('group', { name: 'Ready or ending soon' })
    .getByRole('button', { name: /Reward ready A free coffee/ })
    .click();
  await expect(page.getByText('Show your code at the till to claim: A free coffee')).toBeVisible();
  await expect(memberQrOn(page)).toBeVisible();
});

test('only the coupon that is about to expire is pointed out', async ({ open, desk }) => {
  const endDay = addDays(dayOf(await desk.now(), shop.channel.timeZone), 1);
  for (const fields of [{ title: 'Last chance', endDay }, { title: 'No hurry' }]) {
    await maya.call('collectCoupon', { couponId: await publishCoupon(shop, fields) });
  }
  const page = await open(maya);

  await expect(walletCards(page)).toContainText('2 coupons');
  const strip = page.getByRole('group', { name: 'Ready or ending soon' }).getByRole('button');
  await expect(strip).toContainText(['Last chance']);
  await strip.click();
  await expect(page).toHaveURL(/\/coupon\//);
});

test('among 100 cards, one is found by search and pinned to the top', async ({
  open,
  stack,
  db,
}) => {
  await addCards(stack.services, maya, shop.channel, 99);
  const page = await open(maya);
  const cards = walletCards(page);
  await expect(cards.first()).toContainText('Shop');
  expect(await cards.count()).toBeLessThan(50);

  await page.getByRole('searchbox').fill('nowhere');
  await expect(page.getByText('No card matches')).toBeVisible();
  await page.getByRole('searchbox').fill('CAFE');
  await expect(cards).toHaveCount(1);
  await cards.click();
  await tap(page, 'Pin to the top');
  await tap(page, 'Back');
  await tap(page, 'Clear the search');

  await expect(cards.filter({ hasText: 'Corner CaféPinned' })).toBeInViewport({ ratio: 1 });
  expect((await savedUser(db)).pinnedChannelIds).toEqual([channelId]);

  await tap(page, 'Show my code');
  await tap(page, 'Show all 100');
  await expect(page.getByRole('button', { name: /\d{6}$/ })).toHaveCount(100);
});

test('a membership shows its stamps, the way to the next tier and its history', async ({
  open,
}) => {
  const loyalty = { pointsPerVisit: 10, silverAt: 50, goldAt: 200 };
  await shop.owner.call('counter.saveLoyalty', { channelId, loyalty });
  const stampCardId = await publishCard(shop);
  const page = await open(maya, `/membership/${channelId}`);
  const stampCard = page.getByRole('group', { name: 'Coffee card' });
  await expect(stampCard).toContainText('0 of 3');

  await stamp(stampCardId);
  await shop.owner.call('counter.adjustPoints', {
    channelId,
    userId: maya.id,
    direction: 'add',
    points: 15,
    reason: 'Brought a friend',
  });

  await expect(stampCard).toContainText('2 more stamps to go');
  await expect(page.getByRole('progressbar', { name: '25 points to Silver' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(page.getByText('Brought a friend')).toBeVisible();
});

test('muting a channel is saved, and can be taken back', async ({ open, db }) => {
  const page = await open(maya, `/membership/${channelId}`);
  const mute = page.getByRole('switch', { name: 'Mute this shop' });

  for (const muted of [[channelId], []]) {
    await mute.click();
    await expect(mute).toBeChecked({ checked: muted.length > 0 });
    await expect.poll(async () => (await savedUser(db)).mutedChannelIds).toEqual(muted);
  }
});

test('leaving asks first, then takes the card out of the Wallet', async ({ open }) => {
  const page = await open(maya);
  await walletCards(page).click();
  await tap(page, 'Leave this shop');
  await tap(page, 'Cancel');
  await tap(page, 'Leave this shop');
  await tap(page, 'Leave');

  await expect(page.getByText('You left Corner Café')).toBeVisible();
  await expect(page.getByText('No memberships yet')).toBeVisible();
  await page.goto(`/membership/${channelId}`);
  await expect(page.getByText('This card is not in your Wallet')).toBeVisible();
});

test('resetting the code redraws it, and no till knows the old one', async ({ open }) => {
  const page = await open(maya, '/code');
  const before = await memberQrOn(page).innerHTML();
  await tap(page, 'Reset my code');
  await tap(page, 'Reset');

  await expect.poll(() => memberQrOn(page).innerHTML()).not.toBe(before);
  const oldCode = shop.owner.call('counter.addMember', { channelId, memberCode: maya.memberCode });
  await expect(oldCode).rejects.toMatchObject({ code: 'codeUnknown' });
});

test("a suspended channel's card says why and shows no code", async ({ open, db }) => {
  await db.memberships.doc(seatId(channelId, maya.id)).update({ 'channel.status': 'suspended' });
  const page = await open(maya);
  await expect(walletCards(page)).toContainText('Suspended by Pipfold');

  await walletCards(page).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(memberQrOn(page)).toBeHidden();
});
