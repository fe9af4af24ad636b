import { expect, test } from '../harness/test';
import { BODY, button, publishPip, reachLine, TITLE, writePip } from './helpers/pips';

test(
  'a pip for members tagged vip reaches those two of five alone',
  { tag: '@check9' },
  async ({ newShop, open, desk }) => {
    const shop = await newShop();
    const join = (changes) => (displayName) => shop.addMember({ displayName }, changes);
    const vips = [await join({ tags: ['vip'] })('Ana'), await join({ tags: ['vip'] })('Bo')];
    const others = await Promise.all(['Cy', 'Di', 'Ed'].map(join()));

    const office = await open(shop.owner, '/office/campaigns');
    await button(office, 'New pip').click();
    await writePip(office);
    await button(office, 'Next').click();
    await office.getByRole('button', { name: 'Change audience' }).click();
    await button(office.getByRole('dialog'), 'vip').click();
    await button(office, 'Use this audience').click();
    await expect(office.getByRole('main').getByText('2 of 5 members')).toBeVisible();
    await button(office, 'Next').click();
    await expect(office.getByText('Goes to 2 members')).toBeVisible();
    await button(office, 'Publish').click();

    await expect(reachLine(office, 'Targeted')).toHaveText('Targeted2');
    await expect(reachLine(office, 'Pushed')).toHaveText('Pushed2');
    const pipId = new URL(office.url()).pathname.split('/').at(-1);
    await button(office, 'See who got it').click();
    await expect(office.getByRole('button', { name: /No\. \d{6}/ })).toHaveCount(2);
    await expect(office.getByRole('button', { name: `Ana No. ${vips[0].memberNo}` })).toBeVisible();
    await office.getByRole('searchbox').fill('Cy');
    await expect(office.getByText('No such member got this pip')).toBeVisible();

    await expect
      .poll(async () => (await desk.pushes()).map(({ userId }) => userId).sort())
      .toEqual(vips.map(({ id }) => id).sort());

    for (const vip of vips) {
      const phone = await open(vip, '/inbox');
      await phone.getByRole('button', { name: TITLE }).click();
      await expect(phone.getByRole('article')).toContainText(BODY);
      await phone.close();
    }
    for (const other of others) {
      const phone = await open(other, `/pip/${pipId}`);
      await expect(phone.getByText("This pip isn't available")).toBeVisible();
      await button(phone, 'Go to my Inbox').click();
      await expect(phone.getByText('Nothing here yet')).toBeVisible();
      await expect(phone.getByText(TITLE)).toHaveCount(0);
      await phone.close();
    }
  },
);

test('the reach adds up, with the reason for each push that did not go', async ({
  newShop,
  open,
  db,
}) => {
  const shop = await newShop();
  const [quiet, muting] = await Promise.all([1, 2, 3, 4, 5].map(() => shop.addMember()));
  await db.users.doc(quiet.id).update({ notifyEnabled: false });
  await db.users.doc(muting.id).update({ mutedChannelIds: [shop.channelId] });

  const office = await open(shop.owner, `/office/campaign/${await publishPip(shop)}`);

  const lines = {
    Pushed: 3,
    'Inbox only': 2,
    'Pushes switched off': 1,
    'Muted your shop': 1,
    Targeted: 5,
  };
  for (const [name, count] of Object.entries(lines)) {
    await expect(reachLine(office, name)).toHaveText(`${name}${count}`);
  }
});

test('a progress bar follows a send that is under way', async ({ newShop, open, db }) => {
  const shop = await newShop();
  await Promise.all([1, 2, 3, 4].map(() => shop.addMember()));
  const id = await publishPip(shop);
  const office = await open(shop.owner, `/office/campaign/${id}`);
  await expect(reachLine(office, 'Targeted')).toBeVisible();

  // A send this small is over before a page can open, so its stored progress is wound back.
  for (const pushed of [1, 3]) {
    await db.campaigns.doc(id).update({ 'send.state': 'sending', 'send.reach': { pushed } });
    await expect(office.getByText(`Sending: ${pushed} of 4`)).toBeVisible();
  }
  await expect(office.getByRole('progressbar', { name: 'Delivery' })).toHaveAttribute(
    'aria-valuenow',
    '75',
  );
});

test('a channel lists the pips that each reader may see, and opening one counts a view', async ({
  newShop,
  newPerson,
  open,
  db,
}) => {
  const shop = await newShop();
  const vip = await shop.addMember({}, { tags: ['vip'] });
  await publishPip(shop, { title: 'For anyone', isPublic: true });
  await publishPip(shop, { title: 'For members' });
  await publishPip(shop, { title: 'For vips', audience: { tags: ['vip'] } });
  await publishPip(shop, { title: 'For later', startDay: '2099-01-01', endDay: '2099-01-02' });
  await expect.poll(async () => (await db.notifications.get()).size).toBe(3);

  const readers = [
    [await newPerson(), [/For anyone/]],
    [await shop.addMember(), [/For members/, /For anyone/]],
    [vip, [/For vips/, /For members/, /For anyone/]],
  ];
  for (const [reader, titles] of readers) {
    const phone = await open(reader, `/channel/${shop.channelId}`);
    await expect(phone.getByRole('button', { name: /^For / })).toHaveText(titles);
    await phone.getByRole('button', { name: 'For anyone' }).click();
    await expect(phone.getByRole('article')).toContainText(BODY);
  }
  await expect.poll(async () => (await db.pipViews.get()).size).toBe(3);
});
