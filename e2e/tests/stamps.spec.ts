import { MINUTE } from '@pipfold/domain/time';
import { expect } from '../harness/test';
import { ADD_STAMP, MEMBER_QR, publishCard, screenWith, test } from './helpers/till';

let shop, channelId, customer;
test.beforeEach(async ({ newShop }) => {
  shop = await newShop();
  channelId = shop.channelId;
  customer = await shop.addMember({ displayName: 'Maya Chen' });
});

test('an owner makes a stamp card beside its preview, and members see 0 of N', async ({ open }) => {
  const page = await open(shop.owner, '/office/stamp-editor', { channelId });
  const preview = page.getByRole('region', { name: 'Preview' });
  const next = page.getByRole('button', { name: 'Next' });

  await page.getByLabel('Card name').fill('Pastry club');
  await next.click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await page.getByLabel('Reward').fill('A free croissant');
  await expect(preview).toContainText('A free croissant');
  await next.click();

  await page.getByLabel('Stamps required').fill('12');
  await expect(preview.getByRole('img', { name: '4 of 12 stamps' })).toBeVisible();
  await page.getByRole('radio', { name: 'Croissant' }).click();
  await page.getByRole('switch', { name: 'Cards expire' }).click();
  await page.getByLabel('Days from the first stamp').fill('45');
  await next.click();
  await expect(page.getByRole('button', { name: 'Change audience' })).toBeVisible();
  await next.click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { level: 1, name: 'Pastry club' })).toBeVisible();

  const phone = await open(customer, `/membership/${channelId}`);
  await expect(phone.getByRole('img', { name: '0 of 12 stamps' })).toBeVisible();
  await expect(phone.getByText(/Lasts 45 days/)).toBeVisible();
});

test(
  'three stamps, ten minutes apart, make a reward',
  { tag: '@check7' },
  async ({ open, openTill, desk }) => {
    await publishCard(shop);
    const till = await openTill(await shop.addStaff(), channelId);
    const phone = await open(customer, `/membership/${channelId}`);
    await till.camera.show(await screenWith(phone, MEMBER_QR));

    for (const count of [1, 2]) {
      await till.tap(ADD_STAMP);
      await expect(till.page.getByText(`${count} of 3`)).toBeVisible();
      await expect(phone.getByRole('img', { name: `${count} of 3 stamps` })).toBeVisible();
      await desk.advanceClock(10 * MINUTE);
    }
    await till.tap(ADD_STAMP);
    await expect(till.verdict).toContainText('Card complete');
    await expect(phone.getByText('Reward ready').first()).toBeVisible();

    await expect
      .poll(() => desk.pushes(customer.id))
      .toMatchObject([{ title: 'Reward ready: A free coffee' }]);
    await phone.goto('/inbox');
    await expect(phone.getByText('Reward ready: A free coffee')).toBeVisible();

    await till.tap('Give reward: A free coffee');
    await expect(till.verdict).toContainText('Reward given');
    await expect(till.page.getByText('0 of 3')).toBeVisible();
  },
);

test(
  'a second tap adds no stamp, until the first is undone',
  { tag: '@check8' },
  async ({ open, openTill }) => {
    await publishCard(shop);
    const till = await openTill(await shop.addStaff(), channelId);
    await till.camera.show(
      await screenWith(await open(customer, '/code', { colorScheme: 'dark' }), MEMBER_QR),
    );

    await till.tap(ADD_STAMP);
    await expect(till.verdict).toContainText('Stamp added');
    await till.tap(ADD_STAMP);
    await expect(till.verdict).toContainText('Stamp already added');
    await expect(till.page.getByText('1 of 3')).toBeVisible();

    await till.tap('Undo');
    await till.page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
    await expect(till.page.getByText('0 of 3')).toBeVisible();
    await till.tap(ADD_STAMP);
    await expect(till.page.getByText('1 of 3')).toBeVisible();
  },
);
