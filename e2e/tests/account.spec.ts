import { readFile } from 'node:fs/promises';
import { expect, test } from '../harness/test';
import { askForCode, signInByCode } from './helpers/signIn';

const EMAIL = 'ada@example.test';
const button = (page, name) => page.getByRole('button', { name, exact: true });

test(
  'a new user signs in with a mailed code and finds an empty Wallet',
  { tag: '@check1' },
  async ({ page, desk, db }) => {
    await page.goto('/');
    await signInByCode(page, desk, EMAIL);

    await page.getByLabel('Your name').fill('Ada Lovelace');
    await page.getByLabel('Phone (optional)').fill('call me');
    await button(page, 'Rather not say').click();
    await page.getByText('December').click();
    await button(page, 'Continue').click();
    await expect(page.getByText(/Enter 6 to 15 digits/)).toBeVisible();

    await page.getByLabel('Phone (optional)').fill('+44 20 7946 0000');
    await button(page, 'Continue').click();
    await expect(page.getByText('No memberships yet')).toBeVisible();
    const { docs } = await db.users.where('email', '==', EMAIL).get();
    expect(docs[0].data()).toMatchObject({
      displayName: 'Ada Lovelace',
      phone: '+442079460000',
      birthMonth: 12,
    });

    await page.reload();
    await expect(page.getByText('No memberships yet')).toBeVisible();
  },
);

test('each way that signing in can fail is said inline, and keeps what was typed', async ({
  page,
  context,
  desk,
}) => {
  await page.goto('/');
  const email = page.getByLabel('E-mail address');
  await email.fill('ada@');
  await email.press('Enter');
  await expect(page.getByText(/Enter an e-mail address like/)).toBeVisible();

  await email.fill(EMAIL);
  await desk.setSwitches({ mail: 'failing' });
  await email.press('Enter');
  await expect(page.getByText(/We couldn't send the mail/)).toBeVisible();
  await desk.setSwitches({ mail: 'working' });

  await context.setOffline(true);
  await email.press('Enter');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await expect(email).toHaveValue(EMAIL);
  await context.setOffline(false);

  const code = await askForCode(page, desk, EMAIL);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right. 4 tries left.")).toBeVisible();

  await desk.advanceClock(10 * 60_000);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByText(/That code has expired/)).toBeVisible();
});

test('a new code can be asked for after half a minute, and pasted', async ({ page, desk }) => {
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, desk, EMAIL);
  await expect(page.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();

  await desk.advanceClock(35_000);
  await page.clock.fastForward(35_000);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();

  const [, second] = await desk.mail(EMAIL);
  await page.getByLabel('Sign-in code').fill(second.subject);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('Profile renames, switches mode, downloads the data and signs out', async ({
  newShop,
  open,
}) => {
  const [own, other] = [await newShop(), await newShop({ name: 'Other Deli' })];
  await own.addMember(own.owner);
  await other.addStaff(own.owner);
  const page = await open(own.owner, '/profile');

  await button(page, 'Edit profile').click();
  await page.getByLabel('Your name').fill('Olivia Renamed');
  await button(page, 'Save').click();
  await expect(page.getByText('Olivia Renamed')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.parse(await readFile(await (await downloading).path(), 'utf8'))).toMatchObject({
    profile: { email: own.owner.email },
    memberships: [{ channelId: own.channelId }],
  });

  await page.getByRole('radio', { name: /Other Deli/ }).click();
  await expect(page).toHaveURL(/office\/scan/);
  await button(page, 'Profile').click();
  await page.getByRole('radio', { name: /Corner Café/ }).click();
  await expect(page).toHaveURL(/office\/dashboard/);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(own.owner.id);
});

test('deleting an account leads through the channel that it owns, whose members are told', async ({
  newShop,
  open,
  db,
}) => {
  const shop = await newShop();
  const inbox = await open(await shop.addMember(), '/inbox');
  const page = await open(shop.owner, '/profile/delete');
  await expect(page.getByText('First, your channel')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await button(page, 'Delete channel').click();
  await page.getByLabel('Channel name').fill('Corner Bar');
  await button(page, 'Delete this channel').click();
  await expect(page.getByText("That isn't the channel's name.")).toBeVisible();
  await page.getByLabel('Channel name').fill('corner cafe');
  await button(page, 'Delete this channel').click();
  await expect(inbox.getByText('Corner Café has left Pipfold')).toBeVisible();

  await button(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect((await db.users.doc(shop.owner.id).get()).exists).toBe(false);
});
