import { expect, test } from '../harness/test';
import { BROOKLYN, drag, fromBrooklyn, marker, standingAt } from './helpers/map';
import { button } from './helpers/pips';

const field = (page, name) => page.getByRole('textbox', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const onlyChannel = async (db) => (await db.channels.get()).docs[0].data();

async function createAndLand(page) {
  await button(page, 'Create channel').click();
  await expect(page).toHaveURL('/office/dashboard');
}

test(
  'a channel created by place search is on another user’s map',
  { tag: '@check2' },
  async ({ newPerson, open, db }) => {
    const owner = await open(await newPerson(), '/profile');
    await owner.getByRole('button', { name: /Create a channel/ }).click();
    await field(owner, 'Shop name').fill('Corner Café');
    await expect(owner.getByRole('region', { name: 'Preview' })).toContainText('Corner Café');
    await choose(owner, 'Food');
    await button(owner, 'Search for a place').click();
    await owner.getByRole('searchbox').fill('brooklyn');
    await button(owner, 'Brooklyn New York, United States').click();
    await field(owner, 'Street address').fill('1 Main Street');
    await createAndLand(owner);
    expect(await onlyChannel(db)).toMatchObject({
      ...BROOKLYN,
      timeZone: 'America/New_York',
      currency: 'USD',
    });

    const customer = await open(await newPerson(), '/explore', standingAt(fromBrooklyn(9.5)));
    await expect(customer.getByRole('link', { name: /Corner Café 9.5 km/ })).toBeVisible();
    await marker(customer, 'Corner Café').click();
    await expect(customer.getByRole('main')).toContainText('1 Main Street');
  },
);

test('the form names what is missing, keeps what was typed, and can take the owner’s position', async ({
  newPerson,
  open,
  db,
}) => {
  const inLisbon = { lat: 38.7251, lng: -9.1498 };
  const page = await open(await newPerson(), '/new-channel', standingAt(inLisbon));
  await field(page, 'Shop name').fill('Pastelaria');
  await button(page, 'Create channel').click();
  await expect(page.getByRole('alert')).toHaveText([/Choose one/, /Search for your town/]);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await choose(page, 'Food');
  await button(page, "I'm at the shop").click();
  await expect(button(page, 'Currency EUR')).toBeVisible();
  await createAndLand(page);
  expect(await onlyChannel(db)).toMatchObject({
    ...inLisbon,
    name: 'Pastelaria',
    timeZone: 'Europe/Lisbon',
  });
});

test("“I'm at the shop” moves the pin and keeps the owner's currency", async ({
  newShop,
  open,
  db,
}) => {
  const shop = await newShop({ ...BROOKLYN, currency: 'EUR' });
  const door = { lat: 40.6612, lng: -73.9512 };
  const office = await open(shop.owner, '/office/settings/profile', standingAt(door));

  await button(office, "I'm at the shop").click();
  await expect(office.getByText(/The pin is at 40.6612/)).toBeVisible();
  await button(office, 'Save').click();
  await expect.poll(() => onlyChannel(db)).toMatchObject({ ...door, currency: 'EUR' });
});

test('a change in settings reaches the map and an open Wallet', async ({ newShop, open, db }) => {
  const shop = await newShop(BROOKLYN);
  const wallet = await open(await shop.addMember(), '/', standingAt(BROOKLYN));
  await expect(wallet.getByText('Corner Café')).toBeVisible();

  const office = await open(shop.owner, '/office/settings');
  await office.getByRole('button', { name: /Shop profile/ }).click();
  await field(office, 'Shop name').fill('Harbour Books');
  await choose(office, 'Retail');
  await choose(office, 'Forest');
  await button(office, 'Move the pin').click();
  await drag(office.getByRole('group', { name: "Map with your shop's pin" }), 0, 86);
  await button(office, 'Done').click();
  await button(office, 'Currency USD').click();
  await office.getByRole('searchbox').fill('canad');
  await button(office, 'CAD Canadian Dollar').click();
  await button(office, 'Save').click();
  await expect(office).toHaveURL('/office/settings');

  await expect(wallet.getByText('Harbour Books')).toBeVisible();
  await wallet.getByRole('tab', { name: 'Explore' }).click();
  await expect(wallet.getByRole('link', { name: /Harbour Books 1 km · Retail/ })).toBeVisible();
  expect(await onlyChannel(db)).toMatchObject({ theme: 'forest', currency: 'CAD' });
});
