import { drawLogo } from '@pipfold/dev/seed/art/draw';
import { expect, test } from '../harness/test';

const PALETTE = { wall: 'wheat', dark: 'black', main: 'sienna', pop: 'orange' };

async function pick(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a logo' }).click();
  await (await chooser).setFiles({ name: 'logo.webp', mimeType: 'image/webp', buffer });
}

test('a file that is no image is refused, and an image that is taken off again is not kept', async ({
  newShop,
  open,
  request,
}) => {
  const { owner } = await newShop();
  const page = await open(owner, '/office/settings/profile');

  await pick(page, Buffer.from('a shopping list'));
  await expect(page.getByText('an image we can read')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();

  await pick(page, await drawLogo(PALETTE, 'cup'));
  const url = await page.locator('img[src*="/media/"]').first().getAttribute('src');
  const status = async () => (await request.get(url)).status();
  expect(await status()).toBe(200);

  await page.getByRole('button', { name: 'Remove the logo' }).click();
  await expect(page.getByRole('button', { name: 'Add a logo' })).toBeVisible();
  await expect.poll(status).toBe(404);
});
