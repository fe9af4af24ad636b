import { expect, test } from '../harness/test';
import { button } from './helpers/pips';

let shop, channelId;
test.beforeEach(async ({ newShop }) => {
  shop = await newShop();
  channelId = shop.channelId;
});

const tap = (within, name) => button(within, name).click();

test('invited staff get Scan and Members, and lose them when removed', async ({
  open,
  newPerson,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const office = await open(shop.owner, '/office/settings/staff', { channelId, permissions });
  await expect(office.getByText('No staff yet')).toBeVisible();
  await tap(office, 'Invite staff');
  await tap(office, 'Copy link');
  await expect(office.getByText('Link copied')).toBeVisible();
  const [path] = (await office.evaluate(() => navigator.clipboard.readText())).match(/\/l\/\w+$/);
  await tap(office, 'Close');
  await expect(office.getByText('Open invites')).toBeVisible();

  const phone = await open(await newPerson({ displayName: 'Theo Park' }), path);
  await tap(phone, 'Join the team');
  await expect(phone.getByRole('tab')).toHaveText(['Scan', 'Members']);
  await expect(office.getByText('Open invites')).toBeHidden();

  await tap(office, 'Remove Theo Park');
  await tap(office.getByRole('dialog'), 'Remove');
  await expect(office.getByText('No staff yet')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Scan' })).toBeHidden();
});

test('a channel passes to the staff member who accepts, and its last owner can leave', async ({
  open,
}) => {
  const heir = await open(await shop.addStaff(), '/profile');
  const office = await open(shop.owner, '/office/settings/staff', { channelId });
  await office.getByRole('button', { name: /Transfer this channel/ }).click();
  await office.getByRole('radio', { name: /Sam Staff/ }).click();
  await tap(office, 'Send the offer');
  await expect(office.getByText('Waiting for Sam Staff')).toBeVisible();

  await tap(heir, 'Accept');
  await expect(heir.getByText('You now own Corner Café')).toBeVisible();
  await expect(office.getByRole('tab')).toHaveText(['Scan', 'Members']);
  await heir.goto('/office/settings/staff');
  await expect(heir.getByText('Olive Owner')).toBeVisible();

  await tap(office, 'Profile');
  await tap(office, 'Leave the team at Corner Café');
  await tap(office, 'Leave the team');
  await expect(heir.getByText('No staff yet')).toBeVisible();
});
