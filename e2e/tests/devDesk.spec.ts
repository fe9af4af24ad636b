import { DAY } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';

test('a demo login signs in with one tap', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Demo customer' }).click();
  await expect(page.getByText('No memberships yet')).toBeVisible();
});

test('the desk shows mail, moves the clock and makes mail fail', async ({
  page,
  stack,
  desk,
  newPerson,
}) => {
  const { call } = await newPerson();
  await page.goto(stack.urls.desk);

  await call('requestCode', { email: 'first@example.test' });
  await expect(page.getByText('first@example.test')).toBeVisible();

  const before = await desk.now();
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByText('24 hours ahead')).toBeVisible();
  expect(await desk.now()).toBeGreaterThan(before + DAY);

  await page.getByRole('radiogroup', { name: 'Mail' }).getByText('Failing').click();
  await expect.poll(desk.switches).toMatchObject({ mail: 'failing' });
  await expect(call('requestCode', { email: 'second@example.test' })).rejects.toThrow('mailFailed');
});
