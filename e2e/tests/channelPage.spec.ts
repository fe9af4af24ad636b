import { blankCoupon } from '@pipfold/domain/coupons/draft';
import { setSuspended } from '@pipfold/functions/channels/setSuspended';
import { openContext } from '@pipfold/functions/core/context';
import { expect, test } from '../harness/test';
import { BROOKLYN, fromBrooklyn, standingAt } from './helpers/map';
import { button, publish, publishPip } from './helpers/pips';

test(
  'Join puts a card with a member number in the Wallet',
  { tag: '@check3' },
  async ({ newShop, newPerson, open, db }) => {
    await newShop(fromBrooklyn(1));
    const page = await open(await newPerson(), '/explore', standingAt(BROOKLYN));

    await page.getByRole('link', { name: /Corner Café/ }).click();
    await expect(page.getByText('Food · 1 km away')).toBeVisible();
    await button(page, 'Join').click();
    await expect(button(page, 'Open my card')).toBeVisible();

    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Wallet' }).click();
    const { memberNo } = (await db.members.get()).docs[0].data();
    expect(memberNo).toMatch(/^\d{6}$/);
    await expect(page.getByRole('main')).toContainText('Corner Café');
    await expect(page.getByText(`No. ${memberNo}`)).toBeVisible();
  },
);

test('shows a stranger what is public, and Collect makes them a member', async ({
  newShop,
  newPerson,
  open,
}) => {
  const shop = await newShop();
  await shop.addMember();
  await publishPip(shop, { title: 'Open to all', isPublic: true });
  await publishPip(shop, { title: 'For members only' });
  await publish(shop, 'coupon', {
    ...blankCoupon(shop.channel, Date.now()),
    title: 'First cup',
    isPublic: true,
  });

  const page = await open(await newPerson(), `/channel/${shop.channelId}`);
  await expect(page.getByText('1 Main Street')).toBeVisible();
  await expect(page.getByText('Open to all')).toBeVisible();
  await expect(page.getByText('For members only')).toBeHidden();

  await page.getByRole('button', { name: /Collect/ }).click();
  await expect(page.getByText('For members only')).toBeVisible();
  await button(page, 'Open my card').click();
  await expect(page).toHaveURL(`/membership/${shop.channelId}`);
});

test('a Join that fails offline says so, and works when tried again', async ({
  newShop,
  newPerson,
  open,
}) => {
  const page = await open(await newPerson(), `/channel/${(await newShop()).channelId}`);
  await expect(button(page, 'Join')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Join').click();
  await expect(page.getByText(/No connection. Check your network/)).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Join').click();
  await expect(button(page, 'Open my card')).toBeVisible();
});

test('a suspended shop is off the map and takes no joins, and an unknown one says so', async ({
  newShop,
  newPerson,
  open,
  stack,
}) => {
  const { channelId } = await newShop();
  await setSuspended(await openContext(stack.services), channelId, true);

  const page = await open(await newPerson(), `/channel/${channelId}`, standingAt(BROOKLYN));
  await expect(page.getByText(/This shop is suspended/)).toBeVisible();
  await expect(button(page, 'Join')).toBeHidden();

  await page.goto('/channel/unknown');
  await button(page, 'Explore nearby').click();
  await expect(page.getByText('No shops within 10 km')).toBeVisible();
});
