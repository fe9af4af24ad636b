import { DAY, HOUR, wallClock } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { button } from './helpers/pips';

const LIST = '/office/campaigns?show=automatic';

const switchFor = (page, name) => page.getByRole('switch', { name });

const clockAt = async ({ owner, channel }) =>
  wallClock(await owner.call('account.serverTime', {}), channel.timeZone);

const untilNoon = async (shop) => ((36 - (await clockAt(shop)).hour) % 24) * HOUR;

test.describe('automatic pips', { tag: '@automations' }, () => {
  test('a welcome reaches a new member with its coupon, and shows in Reports', async ({
    newShop,
    newPerson,
    open,
    desk,
  }) => {
    const { owner, channelId } = await newShop();
    const office = await open(owner, LIST, { channelId });
    await button(office, 'Edit Welcome').click();
    await switchFor(office, 'Add a coupon').click();
    await office.getByRole('textbox', { name: 'Percentage' }).fill('150');
    await button(office, 'Switch on').click();
    await expect(office.getByText('Enter a whole percentage from 1 to 100.')).toBeVisible();
    await office.getByRole('textbox', { name: 'Percentage' }).fill('15');
    await switchFor(office, 'Add a coupon').click();
    await switchFor(office, 'Add a coupon').click();
    await expect(office.getByText('15%')).toBeVisible();
    await button(office, 'Switch on').click();
    await expect(switchFor(office, 'Welcome')).toBeChecked();

    const customer = await newPerson();
    await customer.call('members.join', { channelId });
    await desk.advanceClock(0);
    const phone = await open(customer, '/inbox');
    await phone.getByRole('button', { name: /Welcome to Corner Café/ }).click();
    await expect(phone.getByText('Lasts 14 days once collected')).toBeVisible();
    await button(phone, 'Collect Welcome gift').click();
    await expect(phone.getByRole('button', { name: /15%.*Welcome gift.*Until/ })).toBeVisible();

    await office.getByRole('tab', { name: 'Reports' }).click();
    await expect(office.getByRole('group', { name: 'Automatic pips' })).toContainText(
      /Welcome.*Reached1Viewed1Collected1/,
    );
  });

  test('win-back says how many would get it at once, then sends to just those', async ({
    newShop,
    open,
    desk,
  }) => {
    const shop = await newShop();
    const away = await shop.addMember();
    await shop.addMember();
    await desk.advanceClock(31 * DAY + (await untilNoon(shop)));
    await shop.addMember();

    const office = await open(shop.owner, LIST);
    await switchFor(office, 'Win-back').click();
    await expect(office.getByRole('dialog')).toContainText('2 members would get it at once');
    await button(office, 'Switch on').click();
    await expect(switchFor(office, 'Win-back')).toBeChecked();

    const phone = await open(away, '/inbox');
    await expect(phone.getByText('We miss you')).toBeVisible();
    await button(office, 'Edit Win-back').click();
    await expect(office.getByText('Nobody would get it at once.')).toBeVisible();
  });

  test('a birthday pip arrives in its month, and Reports say only "fewer than 5"', async ({
    newShop,
    open,
    desk,
  }) => {
    const shop = await newShop();
    const member = await shop.addMember();
    await desk.advanceClock(await untilNoon(shop));
    const { day } = await clockAt(shop);
    const [, birthMonth, date] = day.split('-').map(Number);
    await member.call('account.saveProfile', { displayName: member.displayName, birthMonth });

    const office = await open(shop.owner, LIST);
    await switchFor(office, 'Birthday month').click();
    const phone = await open(member, '/inbox');
    await expect(phone.getByText('Happy birthday month!')).toBeVisible();

    await desk.advanceClock((35 - date) * DAY);
    await office.goto('/office/reports');
    await expect(office.getByText('fewer than 5').first()).toBeVisible();
  });
});
