import { expect, test } from '../harness/test';

test('an owner sets points and tiers, then adjusts a balance with a reason', async ({
  open,
  newShop,
}) => {
  const { owner, channelId, addMember } = await newShop();
  const customer = await addMember();
  const page = await open(owner, '/office/settings/loyalty', { channelId });

  await page.getByLabel('Points for a visit').fill('25');
  await page.getByRole('switch', { name: /Silver/ }).click();
  await page.getByRole('switch', { name: /Gold/ }).click();
  await page.getByLabel('Points for Gold').fill('80');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Gold has to take more points than silver.')).toBeVisible();
  await page.getByLabel('Points for Silver').fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();

  await owner.call('counter.checkIn', { channelId, userId: customer.id });
  await page.goto(`/office/member/${customer.id}`);
  await expect(page.getByText('Gold at 80')).toBeVisible();
  await page.getByRole('button', { name: 'Adjust points' }).click();

  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Deduct' }).click();
  await sheet.getByRole('textbox', { name: 'Points' }).fill('26');
  await expect(sheet.getByText("The member doesn't have that many points.")).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Points' }).fill('18');
  await sheet.getByLabel('Reason').fill('Swapped for a biscuit');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('7 points', { exact: true })).toBeVisible();

  const phone = await open(customer, `/membership/${channelId}`);
  await expect(phone.getByText('Silver', { exact: true })).toBeVisible();
  await expect(phone.getByText(/Swapped for a biscuit/)).toBeVisible();
});
