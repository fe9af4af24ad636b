import { brandOf } from '@pipfold/domain/channels/model';
import { expect, test } from '../harness/test';
import { button, publishPip } from './helpers/pips';

const item = (page, title) => page.getByRole('button').filter({ hasText: title });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('pips arrive live and newest first, count as unread, and are marked once ended', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  const page = await open(await shop.addMember(), '/inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  const ids = [];
  for (const title of ['First pip', 'Second pip', 'Third pip']) {
    ids.push(await publishPip(shop, { title }));
    await expect(tab(page, `Inbox, ${ids.length} unread`)).toBeVisible();
  }
  const topOf = async (title) => (await item(page, title).boundingBox()).y;
  await expect
    .poll(async () => (await topOf('First pip')) - (await topOf('Third pip')))
    .toBeGreaterThan(0);

  await item(page, 'Second pip').click();
  await expect(page).toHaveURL(`/pip/${ids[1]}`);
  await button(page, 'Back').click();
  await expect(tab(page, 'Inbox, 2 unread')).toBeVisible();
  await button(page, 'Mark all read').click();
  await expect(tab(page, 'Inbox')).toBeVisible();

  await shop.owner.call('campaigns.end', { channelId: shop.channelId, campaignId: ids[0] });
  await page.reload();
  await expect(item(page, 'First pip')).toContainText('Ended');
  await expect(item(page, 'Ended')).toHaveCount(1);
});

test('a long Inbox loads more as it is scrolled', async ({ newShop, open, db }) => {
  const { channel, channelId, addMember } = await newShop();
  const person = await addMember();
  const notice = {
    userId: person.id,
    channelId,
    channel: brandOf(channel),
    kind: 'stampReady',
    refId: channelId,
    body: '',
    readAt: null,
  };
  for (let age = 1; age <= 40; age++) {
    const id = `${person.id}_${age}`;
    await db.notifications
      .doc(id)
      .set({ ...notice, id, title: `Reward ${age}`, sentAt: channel.createdAt - age });
  }

  const page = await open(person, '/inbox');
  await page.getByText('Reward 2', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(item(page, 'Reward 40')).toBeVisible({ timeout: 500 });
  }).toPass();
  await item(page, 'Reward 40').click();
  await expect(page).toHaveURL(`/membership/${channelId}`);
});

test('someone who was added at a till can leave and get a new code', async ({
  newShop,
  newPerson,
  open,
}) => {
  const { owner, channelId } = await newShop();
  const person = await newPerson();
  const add = () => owner.call('counter.addMember', { channelId, memberCode: person.memberCode });
  await add();

  const page = await open(person, '/inbox');
  await button(page, 'Leave and reset my code').click();
  await button(page.getByRole('dialog'), 'Leave and reset my code').click();
  await expect(page.getByText('You left Corner Café')).toBeVisible();

  await tab(page, 'Wallet').click();
  await expect(page.getByText('No memberships yet')).toBeVisible();
  await expect(add()).rejects.toMatchObject({ code: 'codeUnknown' });
});

test('a phone registers its zone, and switching notifications off leaves only the Inbox', async ({
  newShop,
  open,
  db,
  desk,
}) => {
  const shop = await newShop();
  const person = await shop.addMember();
  const stored = async () => (await db.users.doc(person.id).get()).data();
  const page = await open(person, '/profile', { timezoneId: 'Asia/Tokyo' });

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(stored).toMatchObject({ timeZone: 'Asia/Tokyo', notifyEnabled: false });
  await publishPip(shop);

  await button(page, 'Back').click();
  await expect(tab(page, 'Inbox, 1 unread')).toBeVisible();
  expect(await desk.pushes(person.id)).toEqual([]);
});
