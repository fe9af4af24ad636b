import { expect, test } from '../harness/test';
import { button } from './helpers/pips';

const WIDE = { width: 1440, height: 900 };

let shop, channelId;
test.beforeEach(async ({ newShop }) => {
  shop = await newShop();
  channelId = shop.channelId;
});

const tap = (page, name) => button(page, name).click();
const tab = (page, name) => page.getByRole('tab', { name });

// `page.goBack` waits for a navigation, which never comes if the page holds it back.
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the app reopens in the mode it was left in', async ({ open }) => {
  const page = await open(shop.owner);
  await expect(page.getByRole('tab')).toHaveText(['Wallet', 'Explore', 'My coupons', 'Inbox']);

  for (const [mode, home] of [
    [/Corner Café/, 'Dashboard'],
    [/Customer/, 'Wallet'],
  ]) {
    await tap(page, 'Profile');
    await page.getByRole('radio', { name: mode }).click();
    await expect(tab(page, home)).toHaveAttribute('aria-selected', 'true');
    await page.goto('/');
    await expect(tab(page, home)).toHaveAttribute('aria-selected', 'true');
  }
});

test('an empty Wallet leads an owner to their shop, and a newcomer to making one', async ({
  open,
  newPerson,
}) => {
  const owner = await open(shop.owner);
  await owner.getByRole('button', { name: /Open Corner Café/ }).click();
  await expect(owner).toHaveURL('/office/dashboard');

  const newcomer = await open(await newPerson());
  await newcomer.getByRole('button', { name: /Do you run a shop/ }).click();
  await expect(newcomer).toHaveURL('/new-channel');
});

test('an address opened before sign-in is reached after it, even across a restart', async ({
  page,
}) => {
  await page.goto(`/channel/${channelId}`);
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await tap(page, 'Demo customer');

  await expect(page).toHaveURL(`/channel/${channelId}`);
  await tap(page, 'Back');
  await expect(tab(page, 'Wallet')).toHaveAttribute('aria-selected', 'true');
});

test("staff are turned away from the owner's screens, and customers from the office", async ({
  open,
}) => {
  const staff = await open(await shop.addStaff(), '/', { channelId });
  await expect(staff.getByRole('tab')).toHaveText(['Scan', 'Members']);
  for (const path of ['/office/reports', '/office/settings']) {
    await staff.goto(path);
    await expect(staff).toHaveURL('/office/scan');
  }

  const customer = await open(await shop.addMember(), '/office/members', { channelId });
  await expect(tab(customer, 'Wallet')).toHaveAttribute('aria-selected', 'true');
});

test('the sidebar stays beside a form, and asks before its text is lost', async ({ open }) => {
  const page = await open(shop.owner, '/office/campaigns', { channelId, viewport: WIDE });
  await tab(page, 'Channel settings').click();
  await page.getByRole('button', { name: 'Shop profile' }).click();
  await page.getByLabel('Shop name').fill('Half a thought');
  await expect(tab(page, 'Channel settings')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Members').click();
  await tap(page, 'Keep editing');
  await expect(page.getByLabel('Shop name')).toHaveValue('Half a thought');

  await pressBrowserBack(page);
  await tap(page, 'Keep editing');
  await expect(page).toHaveURL('/office/settings/profile');
  await expect(page.getByLabel('Shop name')).toHaveValue('Half a thought');

  await tab(page, 'Members').click();
  await tap(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Members', level: 1 })).toBeVisible();
});

test('an unknown address says so and leads back', async ({ open }) => {
  const page = await open(shop.owner, '/no/such/page');
  await tap(page, 'Go to the start');
  await expect(page.getByText('No memberships yet')).toBeVisible();
});
