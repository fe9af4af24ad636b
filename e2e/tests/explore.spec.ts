import { expect, test } from '../harness/test';
import { BROOKLYN, drag, fromBrooklyn, marker, shopMap, standingAt } from './helpers/map';
import { button, publishPip } from './helpers/pips';

const IN_BROOKLYN = standingAt(BROOKLYN);

const placeSearch = (page) => page.getByRole('searchbox', { name: 'Search for a place' });
const shopCards = (page) => page.getByRole('main').getByRole('link');

/** All that the browser keeps for the app, once the Wallet's card has been saved for offline use. */
async function storedOn(page) {
  const read = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(read).toContain('memberNo');
  return read();
}

test(
  'offers a place search when location is denied',
  { tag: '@check11' },
  async ({ newShop, newPerson, open }) => {
    await newShop(fromBrooklyn(1));
    const page = await open(await newPerson(), '/explore', { permissions: [] });
    await expect(page.getByText(/Location is off/)).toBeVisible();

    await placeSearch(page).fill('10 Downing Street');
    await expect(page.getByText(/Try the town or neighbourhood/)).toBeVisible();
    await placeSearch(page).fill('1 Main Street, brookl');
    await expect(page.getByText(/Approximate/)).toBeVisible();
    await button(page, 'Brooklyn New York, United States').click();

    await expect(shopCards(page)).toContainText(['1 km']);
    await expect(shopMap(page)).toContainText('Flatbush');
    await marker(page, 'Corner Café').click();
    await button(page, 'Join').click();
    expect(await storedOn(page)).not.toMatch(/brookl"|40\.6501\b/);
  },
);

test('lists offers by distance, then the other shops, within the radius and category', async ({
  newShop,
  newPerson,
  open,
}) => {
  const far = await newShop({ name: 'Far Bakery', ...fromBrooklyn(4) });
  const near = await newShop({ name: 'Near Salon', category: 'beauty', ...fromBrooklyn(-2) });
  const quiet = await newShop({ name: 'Quiet Deli', ...fromBrooklyn(0, 1.5) });
  await newShop({ name: 'Distant Diner', ...fromBrooklyn(10.2) });
  await publishPip(far, { title: 'Warm rye', isPublic: true });
  await publishPip(near, { title: 'Shampoo sale', category: 'retail', isPublic: true });
  await quiet.addMember();
  await publishPip(quiet, { title: 'For members only' });

  const page = await open(await newPerson(), '/explore', IN_BROOKLYN);
  await expect(marker(page, 'Far Bakery, 1 offer')).toBeVisible();
  await expect(marker(page, 'Quiet Deli')).toBeVisible();

  await page.getByRole('radio', { name: 'List' }).click();
  await expect(page.getByRole('heading', { name: 'More shops nearby' })).toBeVisible();
  await expect(shopCards(page)).toHaveText([
    /Near Salon2 km.*Shampoo sale/,
    /Far Bakery4 km.*Warm rye/,
    /Quiet Deli1.5 km/,
  ]);
  await expect(page.getByText('For members only')).toBeHidden();

  await button(page, 'Retail').click();
  await expect(shopCards(page)).toHaveText([/Near Salon/]);
  await button(page, 'Fitness').click();
  await button(page, 'Show all kinds').click();

  await button(page, 'Within 10 km').click();
  await page.getByRole('slider', { name: 'Radius' }).fill('11');
  await button(page, 'Done').click();
  await expect(page.getByText('Distant Diner')).toBeVisible();
});

test('goes on to the furthest of more shops than a page holds', async ({ newShop, open }) => {
  const { owner, channel } = await newShop({ name: 'Furthest', ...fromBrooklyn(9) });
  for (const side of [1, -1]) {
    const chain = await newShop({ name: `Nearest ${side}`, ...fromBrooklyn(0.2 - side * 0.1) });
    for (let step = 1; step <= 13; step++) {
      await chain.owner.call('channels.create', {
        ...channel,
        name: 'Branch',
        ...fromBrooklyn(0.3, side * step * 0.5),
      });
    }
  }
  const page = await open(owner, '/explore', IN_BROOKLYN);
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(shopCards(page).first()).toContainText('Nearest 1');

  await shopCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Furthest')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('searches where the map was dragged to, and comes back to the device', async ({
  newShop,
  newPerson,
  open,
}) => {
  await newShop({ name: 'Home Café', ...BROOKLYN });
  await newShop({ name: 'Eastern Café', ...fromBrooklyn(0, 11) });
  const page = await open(await newPerson(), '/explore', IN_BROOKLYN);

  await drag(marker(page, 'Home Café'), -150, 0);
  await button(page, 'Search this area').click();
  await expect(shopCards(page)).toHaveText([/Home Café/, /Eastern Café/]);
  await expect(button(page, 'Search this area')).toBeHidden();

  await button(page, 'Use my location').click();
  await expect(shopCards(page)).toHaveText([/Home Café/]);

  await shopMap(page).press('ArrowRight');
  await expect(button(page, 'Search this area')).toBeVisible();
});

test('groups markers that overlap, and lists the shops of one spot', async ({
  newShop,
  newPerson,
  open,
}) => {
  await newShop({ name: 'Kiosk', ...fromBrooklyn(1) });
  await newShop({ name: 'Upstairs', ...fromBrooklyn(1.2) });
  await newShop({ name: 'Downstairs', ...fromBrooklyn(1.201) });
  const page = await open(await newPerson(), '/explore', IN_BROOKLYN);

  await marker(page, 'Kiosk and 2 more shops').click();
  await expect(marker(page, 'Kiosk')).toBeVisible();
  await marker(page, 'Upstairs and 1 more shop').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Downstairs/ })
    .click();
  await expect(page.getByRole('heading', { level: 1, name: 'Downstairs' })).toBeVisible();
});

test('keeps the device’s location off its disk, and sends it to no server', async ({
  newShop,
  newPerson,
  open,
}) => {
  await newShop(fromBrooklyn(1));
  const exactly = /40\.65432|73\.94321/;
  const page = await open(await newPerson(), '/', standingAt({ lat: 40.654321, lng: -73.943211 }));
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));

  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(marker(page, 'Corner Café')).toBeVisible();
  await placeSearch(page).fill('Flatbush');
  await expect(button(page, 'Flatbush New York, United States')).toBeVisible();
  await placeSearch(page).clear();
  await marker(page, 'Corner Café').click();
  await button(page, 'Join').click();

  expect(await storedOn(page)).not.toMatch(exactly);
  expect(sent.join()).not.toMatch(exactly);
});
