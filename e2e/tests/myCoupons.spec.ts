import { addDays, DAY, dayOf, MINUTE, SECOND } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';

const ticketOn = (phone) => phone.getByRole('button', { name: /10%.*Weekday treat/ });
const codeOn = (phone) => phone.getByRole('img', { name: 'Redeem code' });

async function addHolder(shop, coupon) {
  const holder = await shop.addMember();
  const couponId = await publishCoupon(shop, coupon);
  return { holder, ...(await holder.call('collectCoupon', { couponId })) };
}

test(
  'a coupon that expires tomorrow brings one reminder, 24 hours before',
  { tag: '@check10' },
  async ({ newShop, open, desk, db }) => {
    const shop = await newShop();
    const endDay = addDays(dayOf((await desk.now()) + 10 * MINUTE, shop.channel.timeZone), 1);
    const { holder, instanceId } = await addHolder(shop, { endDay });
    const { validTo } = (await db.couponInstances.doc(instanceId).get()).data();

    const phone = await open(holder, '/coupons');
    await expect(ticketOn(phone)).toBeVisible();
    await desk.advanceClock(validTo - DAY - 5 * MINUTE - (await desk.now()));
    expect(await desk.pushes(holder.id)).toEqual([]);

    await desk.advanceClock(6 * MINUTE);
    await phone.getByRole('tab', { name: /Inbox/ }).click();
    await phone.getByRole('button', { name: /Weekday treat expires soon/ }).click();
    await expect(codeOn(phone)).toBeVisible();

    await desk.advanceClock(DAY);
    await phone.getByRole('button', { name: 'Done' }).click();
    await expect(phone.getByText('No coupons yet')).toBeVisible();
    await phone.getByRole('radio', { name: 'Expired' }).click();
    await expect(ticketOn(phone)).toBeVisible();
    expect(await desk.pushes(holder.id)).toMatchObject([{ title: 'Weekday treat expires soon' }]);
  },
);

test('the code rotates each minute on a phone with a wrong clock, and ends in success', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  const { holder, instanceId } = await addHolder(shop);
  const phone = await open(holder, '/coupons');
  await phone.clock.install({ time: Date.now() - 400 * DAY });
  await phone.reload();
  await ticketOn(phone).click();
  await expect(phone.getByText(/New code in (60|5\d) s/)).toBeVisible();
  const firstCode = await codeOn(phone).innerHTML();

  await phone.clock.fastForward(30 * SECOND);
  await expect(phone.getByText(/New code in (30|[12]\d) s/)).toBeVisible();
  expect(await codeOn(phone).innerHTML()).toBe(firstCode);

  const renewal = phone.waitForResponse(
    (response) => response.url().endsWith('/issueRedeemToken') && response.status() === 200,
  );
  await phone.clock.fastForward(30 * SECOND);
  const { nonce } = (await (await renewal).json()).result;
  await expect.poll(() => codeOn(phone).innerHTML()).not.toBe(firstCode);

  await shop.owner.call('redeem', { channelId: shop.channelId, instanceId, nonce });
  await expect(phone.getByText('Redeemed')).toBeVisible();
  await expect(codeOn(phone)).toBeHidden();
  await phone.getByRole('button', { name: 'Done' }).click();
  await phone.getByRole('radio', { name: 'Used' }).click();
  await expect(ticketOn(phone)).toContainText('Used');
});

test('offline, a coupon opens but asks to connect, and shows its code once it can', async ({
  newShop,
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/Could not reach Cloud Firestore/);
  const { holder } = await addHolder(await newShop());
  const phone = await open(holder, '/coupons');
  await expect(ticketOn(phone)).toBeVisible();

  await phone.context().setOffline(true);
  await ticketOn(phone).click();
  await expect(phone.getByText('Connect to redeem')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(codeOn(phone)).toBeVisible();
});
