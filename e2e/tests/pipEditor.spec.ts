import { blankCoupon } from '@pipfold/domain/coupons/draft';
import { expect, test } from '../harness/test';
import { BODY, button, publish, reachLine, TITLE, writePip } from './helpers/pips';

const EDITOR = '/office/pip-editor';

const titleField = (page) => page.getByRole('textbox', { name: 'Title' });

test('a draft saves itself, on a pause and on leaving, and can be deleted', async ({
  newShop,
  open,
}) => {
  const office = await open((await newShop()).owner, '/office/campaigns');
  await button(office, 'New pip').click();
  await titleField(office).fill('Half an idea');
  await button(office, 'Back').click();

  await office.getByRole('button', { name: /Half an idea.*Draft/ }).click();
  await writePip(office);
  await expect(office.getByText('Draft saved')).toBeVisible();
  await office.reload();
  await expect(titleField(office)).toHaveValue(TITLE);

  await button(office, 'Delete draft').click();
  await button(office, 'Delete').click();
  await expect(office.getByText('No pips yet')).toBeVisible();
});

test('text typed with no network is not lost without a question, and saves on reconnecting', async ({
  newShop,
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/);
  const office = await open((await newShop()).owner, '/office/campaigns');
  await button(office, 'New pip').click();
  await expect(titleField(office)).toBeVisible();
  await office.context().setOffline(true);
  await writePip(office);
  await expect(office.getByText('Not saved', { exact: true })).toBeVisible();

  await button(office, 'Back').click();
  await button(office, 'Keep editing').click();
  await office.context().setOffline(false);
  await expect(office.getByText('Draft saved')).toBeVisible();
  await office.reload();
  await expect(titleField(office)).toHaveValue(TITLE);
});

test('the editor names what is missing, previews as it goes, and sends a test to its author alone', async ({
  newShop,
  open,
  desk,
}) => {
  const shop = await newShop();
  await shop.addMember();
  const office = await open(shop.owner, EDITOR);
  await button(office, 'Next').click();
  await expect(office.getByText('Fill this in')).toHaveCount(2);

  await writePip(office);
  const preview = office.getByRole('region', { name: 'Preview' });
  for (const form of ['Push', 'Inbox', 'Opened']) {
    await preview.getByRole('radio', { name: form }).click();
    await expect(preview).toContainText(BODY);
  }

  await button(office, 'Next').click();
  await office.getByRole('radio', { name: 'Later' }).click();
  await office.getByLabel('Start date').fill('2099-05-10');
  await office.getByLabel('End date').fill('2099-05-09');
  await button(office, 'Next').click();
  await expect(office.getByText('The end has to come after the start.')).toBeVisible();
  await office.getByLabel('End date').fill('2099-05-11');
  await button(office, 'Next').click();
  await expect(office.getByText('The recipients are fixed when you schedule it.')).toBeVisible();

  await button(office, 'Send a test to myself').click();
  await button(office, 'Open').click();
  await expect(office.getByText('Only you can see this.')).toBeVisible();
  expect((await desk.pushes()).map(({ userId }) => userId)).toEqual([shop.owner.id]);
});

test('a link can choose the audience, and a broken one never means everyone', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  await Promise.all([shop.addMember({}, { tier: 'gold' }), shop.addMember()]);
  const office = await open(shop.owner, `${EDITOR}?audience={"tiers":["gold"]}`);
  await writePip(office);
  await button(office, 'Next').click();
  await expect(office.getByText('1 of 2 members')).toBeVisible();
  await expect(office.getByText('Draft saved')).toBeVisible();

  await office.goto(`${EDITOR}?audience={"tier":"gold"}`);
  await expect(office.getByText("This link names an audience that isn't valid")).toBeVisible();
});

test('a coupon made inside the editor goes out with the pip, and is collected from it', async ({
  newShop,
  open,
  db,
}) => {
  const shop = await newShop();
  const member = await shop.addMember();
  const office = await open(shop.owner, EDITOR);
  await writePip(office);
  await office.getByRole('button', { name: 'Attach a coupon' }).click();
  await button(office, 'Make a new coupon').click();

  await expect(office.getByRole('heading', { name: 'New coupon' })).toBeVisible();
  await titleField(office).fill('A bun for less');
  for (let step = 0; step < 3; step++) await button(office, 'Next').click();
  await button(office, 'Publish').click();

  await expect(button(office, 'Remove the coupon')).toBeVisible();
  await expect(titleField(office)).toHaveValue(TITLE);
  await button(office, 'Next').click();
  await button(office, 'Next').click();
  await button(office, 'Publish').click();

  const phone = await open(member, '/inbox');
  await phone.getByRole('button', { name: TITLE }).click();
  await phone.getByRole('button', { name: /^Collect/ }).click();
  await expect
    .poll(async () => (await db.couponInstances.get()).docs.map((copy) => copy.get('pipId')))
    .toEqual([new URL(phone.url()).pathname.split('/').at(-1)]);
});

test('the editor says why a coupon does not fit the audience, and offers the fix', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  await Promise.all([shop.addMember({}, { tags: ['vip'] }), shop.addMember()]);
  const coupon = { title: 'For the few', audience: { tags: ['vip'] } };
  await publish(shop, 'coupon', { ...blankCoupon(shop.channel, Date.now()), ...coupon });

  const office = await open(shop.owner, `${EDITOR}?audience={"tiers":["basic"]}`);
  await writePip(office);
  await office.getByRole('button', { name: 'Attach a coupon' }).click();
  await office.getByRole('button', { name: coupon.title }).click();
  await button(office, 'Next').click();
  await office.getByRole('switch', { name: 'Public on the map' }).click();
  await button(office, 'Take the pip off the map').click();
  await button(office, 'Next').click();

  await expect(office.getByText("One person in this audience couldn't collect")).toBeVisible();
  await expect(button(office, 'Publish')).toBeDisabled();
  await button(office, "Leave out those who can't collect it").click();
  await button(office, 'Publish').click();
  await expect(reachLine(office, 'Targeted')).toHaveText('Targeted1');
});

test('a failed upload keeps the draft and offers Retry', async ({
  newShop,
  open,
  desk,
  allowConsoleError,
}) => {
  allowConsoleError(/503/);
  const shop = await newShop();
  const member = await shop.addMember();
  const office = await open(shop.owner, EDITOR);
  await writePip(office);

  await desk.setSwitches({ media: 'failing' });
  const chooser = office.waitForEvent('filechooser');
  await office.getByRole('button', { name: 'Add a picture' }).click();
  await (
    await chooser
  ).setFiles({ name: 'buns.png', mimeType: 'image/png', buffer: await office.screenshot() });
  await expect(button(office, 'Retry')).toBeVisible();
  await expect(titleField(office)).toHaveValue(TITLE);

  await desk.setSwitches({ media: 'working' });
  await button(office, 'Retry').click();
  await button(office, 'Next').click();
  await button(office, 'Next').click();
  await button(office, 'Publish').click();

  const phone = await open(member, '/inbox');
  await phone.getByRole('button', { name: TITLE }).click();
  await expect(phone.getByRole('article').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
