import { expect, test } from '../harness/test';
import { BODY, button, publishPip, TITLE } from './helpers/pips';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function copiedBy(page, name) {
  await button(page, name).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

const continueInBrowser = (page) =>
  page.getByRole('link', { name: 'Continue in the browser' }).click();

test('an invite link survives sign-in, and joins only when Join is tapped', async ({
  newShop,
  open,
  desk,
}) => {
  const { owner, channelId } = await newShop();
  const office = await open(owner, '/office/members', { channelId, ...CLIPBOARD });
  await button(office, 'Get your invite link').click();

  const page = await open(null, await copiedBy(office, 'Copy link'));
  await expect(page.getByRole('heading', { name: 'Join Corner Café' })).toBeVisible();
  await continueInBrowser(page);

  await page.getByLabel('E-mail address').fill('ana@example.test');
  await button(page, 'Send me a code').click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  const [mail] = await desk.mail('ana@example.test');
  await page.getByLabel('Sign-in code').fill(/\d{6}/.exec(mail.text)[0]);
  await page.getByLabel('Your name').fill('Ana Lima');
  await button(page, 'Continue').click();

  await expect(page.getByText('Corner Café has invited you')).toBeVisible();
  expect((await owner.call('resolveAudience', { channelId, audience: 'all' })).count).toBe(0);
  await button(page, 'Join').click();
  await expect(button(page, 'Open my card')).toBeVisible();

  await button(office, 'Back').click();
  await expect(office.getByText('Ana Lima')).toBeVisible();
});

test('a reset ends the old invite link, on the web and in the app', async ({
  newShop,
  newPerson,
  open,
}) => {
  const { owner, channelId } = await newShop();
  const office = await open(owner, '/office/invite', { channelId, ...CLIPBOARD });
  const url = await copiedBy(office, 'Copy link');
  await office.getByRole('button', { name: /Reset the link/ }).click();
  await button(office.getByRole('dialog'), 'Reset the link').click();
  await expect(office.getByText(url)).toBeHidden();

  const page = await open(await newPerson(), url);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await page.goto(url.slice(url.indexOf('/l/')));
  await expect(page.getByText('This link no longer works.')).toBeVisible();
  await button(page, 'Open my Wallet').click();
  await expect(page.getByText('No memberships yet')).toBeVisible();
});

test('the poster carries the shop’s name as text, and a QR code', async ({ newShop, open }) => {
  const { owner, channelId } = await newShop({ name: '<i>Bo & Co</i>' });
  const office = await open(owner, '/office/invite', { channelId });
  await office.getByRole('button', { name: /Print a poster/ }).click();

  const poster = office.frameLocator('iframe');
  await expect(poster.locator('header')).toContainText('<i>Bo & Co</i>');
  await expect(poster.locator('figure svg')).toBeAttached();
});

test('a shared pip opens for its audience, and shows everyone else the shop', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  const vip = await shop.addMember({}, { tags: ['vip'] });
  const other = await shop.addMember();
  await publishPip(shop, { audience: { tags: ['vip'] } });

  const sharer = await open(vip, '/inbox', CLIPBOARD);
  await sharer.getByText(TITLE).click();
  const url = await copiedBy(sharer, 'Share');
  await sharer.goto(url);
  await continueInBrowser(sharer);
  await expect(sharer.getByText(BODY)).toBeVisible();

  const page = await open(other, url);
  await expect(page.getByRole('heading', { name: 'A pip from Corner Café' })).toBeVisible();
  await continueInBrowser(page);
  await expect(page.getByText('That pip was sent to selected members')).toBeVisible();
  await expect(page.getByText(TITLE)).toHaveCount(0);
});
