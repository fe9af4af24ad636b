import { seatId } from '@pipfold/domain/ids';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { button } from './helpers/pips';
import { publishCard } from './helpers/till';
import { memberQrOn, storedOn, walletCards } from './helpers/wallet';

let shop, channelId, maya, page;
const tap = (name) => button(page, name).click();

test.beforeEach(async ({ newShop, open }) => {
  shop = await newShop();
  channelId = shop.channelId;
  maya = await shop.addMember({ displayName: 'Maya Chen' });
  await shop.owner.call('addStamp', {
    channelId,
    userId: maya.id,
    stampCardId: await publishCard(shop),
  });
  await maya.call('collectCoupon', { couponId: await publishCoupon(shop) });

  // Only the Wallet is opened beforehand: that has to be enough.
  page = await open(maya);
  for (const saved of [maya.memberCode, maya.memberNo, 'Coffee card', 'Weekday treat']) {
    await expect.poll(() => storedOn(page)).toContain(saved);
  }
});

/** Starts the app again with no network. Its own files still load, as they do on a phone. */
async function restartOffline(stack) {
  await page.route(`${stack.urls.app}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
}

test('a cold start with no network shows the cards, the code, stamps and coupons', async ({
  stack,
}) => {
  await restartOffline(stack);
  await expect(walletCards(page)).toContainText(`No. ${maya.memberNo}`);
  await expect(walletCards(page)).toContainText('1 of 3');

  await tap('Show my code');
  await expect(memberQrOn(page)).toBeVisible();
  await tap('Back');

  await walletCards(page).click();
  await expect(memberQrOn(page)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Coffee card' })).toContainText('1 of 3');
  await tap('Back');

  await page.getByRole('tab', { name: 'My coupons' }).click();
  await page.getByRole('button', { name: /Weekday treat/ }).click();
  await expect(page.getByText('Connect to redeem')).toBeVisible();
});

test('a write made offline offers a retry and is never sent by itself', async ({ db }) => {
  await walletCards(page).click();
  const mute = page.getByRole('switch', { name: 'Mute this shop' });
  await expect(mute).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();

  await mute.click();
  await expect(page.getByRole('status').getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(mute).not.toBeChecked();
  await tap('Leave this shop');
  await tap('Leave');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('alert')).toBeVisible();

  // Once a later change has come in, anything queued would have gone out.
  await page.context().setOffline(false);
  await shop.owner.call('counter.adjustPoints', {
    channelId,
    userId: maya.id,
    direction: 'add',
    points: 5,
    reason: 'Welcome back',
  });
  await expect(page.getByText('Welcome back')).toBeVisible();
  expect((await db.users.doc(maya.id).get()).get('mutedChannelIds')).toEqual([]);
  expect((await db.memberships.doc(seatId(channelId, maya.id)).get()).get('status')).toBe('active');

  await sheet.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No memberships yet')).toBeVisible();
});

test('the next account on the same phone finds nothing of the last', async ({ stack }) => {
  await tap('Profile');
  await tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await tap('Demo customer');
  await expect(page.getByText('No memberships yet')).toBeVisible();
  for (const saved of ['memberships', 'stampProgress', 'couponInstances']) {
    await expect.poll(() => storedOn(page)).toContain(saved);
  }

  await restartOffline(stack);
  await expect(page.getByText('No memberships yet')).toBeVisible();
  expect(await storedOn(page)).not.toMatch(
    new RegExp([maya.id, maya.memberCode, 'Corner Café'].join('|')),
  );
});
