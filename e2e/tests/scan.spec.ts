import { expect } from '../harness/test';
import { MEMBER_QR, screenWith, test } from './helpers/till';

const LAPTOP = { viewport: { width: 1440, height: 900 } };

let shop, channelId;
test.beforeEach(async ({ newShop }) => {
  shop = await newShop();
  channelId = shop.channelId;
});

test('a stranger has no name at the till until they are added', async ({
  open,
  openTill,
  newPerson,
}) => {
  const till = await openTill(await shop.addStaff(), channelId);
  const phone = await open(await newPerson({ displayName: 'Noor Haddad' }), '/code');
  await till.camera.show(await screenWith(phone, MEMBER_QR));

  await expect(till.page.getByText('Not a member yet')).toBeVisible();
  await expect(till.page.getByText('Noor')).toBeHidden();
  await till.tap('Add member');
  await expect(till.verdict).toContainText('Noor Haddad');
  await till.tap('Check in');
  await expect(till.verdict).toContainText('+10 points');

  await phone.goto('/inbox');
  await expect(phone.getByText("You're now a member of Corner Café")).toBeVisible();
});

test('a wide till takes one code after another, and names a foreign one', async ({
  open,
  openTill,
}) => {
  const till = await openTill(shop.owner, channelId, LAPTOP);
  const phone = await open(await shop.addMember({ displayName: 'Maya Chen' }), '/code');
  await till.camera.show(await screenWith(phone, MEMBER_QR));
  await expect(till.page.getByText('Maya Chen')).toBeVisible();

  const other = await open(shop.owner, '/office/settings/staff', { channelId });
  await other.getByRole('button', { name: 'Invite staff' }).click();
  await till.camera.show(await screenWith(other, 'Staff invite QR code'));
  await expect(till.verdict).toContainText('Not a member or coupon code');
  await expect(till.page.getByText('Maya Chen')).toBeHidden();
});

test('a typed number finds a member when the camera is denied', async ({ open }) => {
  const { memberNo } = await shop.addMember({ displayName: 'Maya Chen' });
  const page = await open(await shop.addStaff(), '/office/scan', { channelId });
  await expect(page.getByText('The camera is not available')).toBeVisible();

  await page.getByRole('button', { name: 'Type a member number' }).click();
  const number = page.getByRole('textbox', { name: 'Member number' });
  await number.fill('000000');
  await expect(page.getByText('No member has that number.')).toBeVisible();
  await number.fill(memberNo);
  await expect(page.getByText('Maya Chen')).toBeVisible();
});

test('scanning is blocked offline, and comes back with the network', async ({ openTill }) => {
  const { page } = await openTill(await shop.addStaff(), channelId);
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to scan')).toBeVisible();
  await expect(page.locator('video')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Type a member number' })).toBeHidden();

  await page.context().setOffline(false);
  await expect(page.locator('video')).toBeVisible();
});
