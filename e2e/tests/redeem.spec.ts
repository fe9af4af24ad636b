import { SECOND } from '@pipfold/domain/time';
import { expect } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { ADD_STAMP, publishCard, screenWith, test } from './helpers/till';

let shop, till, customer, couponPath;

test.beforeEach(async ({ newShop, openTill }) => {
  shop = await newShop();
  customer = await shop.addMember({ displayName: 'Maya Chen' });
  const couponId = await publishCoupon(shop, { terms: 'Not on beans.' });
  await publishCard(shop);
  couponPath = `/coupon/${(await customer.call('collectCoupon', { couponId })).instanceId}`;
  till = await openTill(await shop.addStaff(), shop.channelId);
});

test('a scanned coupon is redeemed once', { tag: '@check5' }, async ({ open }) => {
  const phone = await open(customer, '/coupons');
  await phone.getByRole('button', { name: /Weekday treat/ }).click();
  await till.camera.show(await screenWith(phone, 'Redeem code'));

  await expect(till.page.getByText('Maya Chen')).toBeVisible();
  await expect(till.page.getByText('Not on beans.')).toBeVisible();
  await till.tap('Redeem');
  await expect(till.verdict).toContainText('Redeemed');
  await expect(till.verdict).toContainText('+10 points');

  await expect(phone.getByText('Redeemed')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('radio', { name: 'Used' }).click();
  await expect(phone.getByText('Weekday treat')).toBeVisible();

  await till.tap('Next customer');
  await expect(till.verdict).toContainText('Already used');
});

test(
  'a screenshot older than 60 seconds is refused',
  { tag: '@check6' },
  async ({ open, desk }) => {
    const phone = await open(customer, couponPath, { colorScheme: 'dark' });
    const screenshot = await screenWith(phone, 'Redeem code');
    await desk.advanceClock(61 * SECOND);

    await till.camera.show(screenshot);
    await expect(till.verdict).toContainText('Code expired');
    await expect(till.page.getByRole('button', { name: 'Redeem' })).toBeHidden();

    await phone.reload();
    await till.camera.show(await screenWith(phone, 'Redeem code'));
    await till.tap('Redeem');
    await expect(till.verdict).toContainText('Redeemed');
  },
);

test('a coupon scan also stamps, and a redemption can be undone later', async ({ open }) => {
  const phone = await open(customer, couponPath);
  await till.camera.show(await screenWith(phone, 'Redeem code'));
  await till.tap('Redeem');
  await expect(phone.getByText('Redeemed')).toBeVisible();
  await till.tap(ADD_STAMP);
  await expect(till.verdict).toContainText('Stamp added');

  await till.camera.lookAway();
  await till.tap('Next customer');
  // The list of what can be undone outlives the app.
  await till.page.waitForFunction(() =>
    Object.values(localStorage).some((saved) => saved.includes('Weekday treat')),
  );
  await till.page.reload();
  await till.tap('Undo the use of Weekday treat');
  await till.page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();

  await expect(till.verdict).toContainText('Redemption undone');
  await expect(phone.getByRole('img', { name: 'Redeem code' })).toBeVisible();
});

test('a redemption whose answer was lost succeeds on Retry', async ({
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_CONNECTION_RESET/);
  await till.camera.show(await screenWith(await open(customer, couponPath), 'Redeem code'));
  const loseAnswer = (route) => route.fetch().then(() => route.abort('connectionreset'));
  await till.page.route('**/us-central1/redeem', loseAnswer, { times: 1 });

  await till.tap('Redeem');
  await expect(till.verdict).toContainText('No connection');
  await till.tap('Retry');
  await expect(till.verdict).toContainText('Redeemed');
});
