import { addDays, DAY, dayOf } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { button, publishPip, reachLine, TITLE } from './helpers/pips';

const badge = (page, status) => page.getByRole('main').getByText(status, { exact: true });

test('a scheduled pip goes back to draft, is scheduled again and goes out at its time', async ({
  newShop,
  open,
  desk,
}) => {
  const shop = await newShop();
  await shop.addMember();
  await publishPip(shop, { startDay: addDays(dayOf(Date.now(), shop.channel.timeZone), 1) });

  const office = await open(shop.owner, '/office/campaigns');
  await office.getByRole('button', { name: new RegExp(`${TITLE}.*Scheduled`) }).click();
  await office.getByRole('button', { name: 'Back to draft' }).click();
  await office.getByRole('textbox', { name: 'Title' }).fill('Cinnamon after all');
  await button(office, 'Next').click();
  await button(office, 'Next').click();
  await button(office, 'Schedule').click();
  await expect(office.getByRole('heading', { level: 1 })).toHaveText('Cinnamon after all');
  expect(await desk.pushes()).toEqual([]);

  await desk.advanceClock(2 * DAY);
  await expect(reachLine(office, 'Pushed')).toHaveText('Pushed1');
  await expect(badge(office, 'Live')).toBeVisible();
  await expect.poll(() => desk.pushes()).toMatchObject([{ title: 'Cinnamon after all' }]);
});

test('a live pip is extended, ended early and duplicated', async ({ newShop, open }) => {
  const shop = await newShop();
  const member = await shop.addMember();
  const id = await publishPip(shop, { endDay: '2099-05-10' });
  const phone = await open(member, `/pip/${id}`);
  const office = await open(shop.owner, `/office/campaign/${id}`, {
    viewport: { width: 1440, height: 900 },
  });

  await office.getByRole('button', { name: 'Extend' }).click();
  const sheet = office.getByRole('dialog');
  await sheet.getByLabel('New last day').fill('2099-05-09');
  await button(sheet, 'Extend').click();
  await expect(sheet.getByText('Choose a date after the current end.')).toBeVisible();
  await sheet.getByLabel('New last day').fill('2099-05-31');
  await button(sheet, 'Extend').click();
  await expect(phone.getByRole('article')).toContainText('May 31, 2099');

  await button(office, 'End early').click();
  await button(office, 'End now').click();
  await expect(badge(office, 'Expired')).toBeVisible();
  await expect(phone.getByText('This pip has ended.')).toBeVisible();

  await office.getByRole('button', { name: 'Duplicate' }).click();
  await expect(office.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
});
