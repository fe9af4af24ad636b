import { DAY, dayOf, HOUR } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { publishCoupon } from './helpers/coupons';
import { button, publishPip, writePip } from './helpers/pips';
import { collectAndRedeem, downloadBy, expectFigure, figure } from './helpers/reports';

test(
  'four collects and two uses show a redemption rate of 50%',
  { tag: '@check12' },
  async ({ newShop, open }) => {
    const shop = await newShop();
    const couponId = await publishCoupon(shop);
    const members = await Promise.all([1, 2, 3, 4].map(() => shop.addMember()));
    for (const member of members.slice(0, 2)) await collectAndRedeem(shop, member, couponId);
    for (const member of members.slice(2)) await member.call('collectCoupon', { couponId });

    const office = await open(shop.owner, '/office/dashboard');
    await button(office, 'See Reports').click();
    await expectFigure(office, 'Redemption rate', '50%');
    await expectFigure(office, 'Redemption rate', '2 of 4');

    await figure(office, 'Redemptions by campaign')
      .getByRole('button', { name: 'Weekday treat' })
      .click();
    await expect(office.getByRole('heading', { name: 'Results' })).toBeVisible();
    await expectFigure(office, 'Redemption rate', '50%');
  },
);

test("chart, table, CSV and PDF put a late redemption on the shop's own day", async ({
  newShop,
  open,
  desk,
}) => {
  const now = await desk.now();
  const lateEvening = (Math.floor(now / DAY) + 1) * DAY + 2.4 * HOUR;
  await desk.advanceClock(lateEvening - now);
  const timeZone = 'America/Chicago';
  const shop = await newShop({ timeZone });
  await collectAndRedeem(shop, await shop.addMember(), await publishCoupon(shop));
  const day = dayOf(lateEvening, timeZone);
  const date = new Date(lateEvening).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone });

  const office = await open(shop.owner, '/office/reports?range=last7', {
    timezoneId: 'Asia/Tokyo',
    hasTouch: true,
  });
  const panel = figure(office, 'Collects and redemptions');
  await panel.getByRole('img', { name: 'Chart' }).scrollIntoViewIfNeeded();
  const chart = await panel.getByRole('img', { name: 'Chart' }).boundingBox();
  await office.touchscreen.tap(chart.x + chart.width - 10, chart.y + chart.height / 2);
  await expect(panel.getByRole('tooltip')).toHaveText(`${date} Collected 1 Redemptions 1`, {
    useInnerText: true,
  });

  await panel.getByRole('button', { name: 'as a table' }).click();
  await expect(panel.getByRole('row', { name: date }).getByRole('cell')).toHaveText(['1', '1']);

  await button(office, 'Export').click();
  const { name, lines } = await downloadBy(office, 'Report as CSV');
  expect(name).toMatch(new RegExp(`^corner-cafe-report-.+-${day}\\.csv$`));
  expect(lines[lines.indexOf('Day,Collected,Redemptions') + 7]).toBe(`${day},1,1`);

  await button(office, 'Export').click();
  await office.getByRole('button', { name: 'Report as PDF' }).click();
  const printed = office.frameLocator('iframe[srcdoc]');
  await expect(
    printed.locator('figure', { hasText: 'Collects and redemptions' }).locator('svg'),
  ).toBeAttached();
  const headings = await printed.locator('thead').last().locator('th').allTextContents();
  const cells = await printed.locator('tr').last().locator('th, td').allTextContents();
  expect([cells[0], cells[headings.indexOf('Redemptions')]]).toEqual([date, '1']);
});

test('a reversed or absurd range is refused, and an empty one says what to do', async ({
  newShop,
  open,
}) => {
  const shop = await newShop();
  await shop.addMember();
  const office = await open(shop.owner, '/office/reports');
  const sheet = office.getByRole('dialog', { name: 'Choose a range' });
  async function choose(from, to) {
    await sheet.getByLabel('Start date').fill(from);
    await sheet.getByLabel('End date').fill(to);
    await button(office, 'Show this range').click();
  }

  await button(office, 'Custom').click();
  await choose('2025-03-10', '2025-03-01');
  await expect(sheet).toContainText('The start date has to come before the end date.');
  await choose('0025-03-01', '2025-03-10');
  await expect(sheet).toContainText('A report covers up to 1,096 days.');
  await choose('2025-03-01', '2025-03-10');
  await expect(office.getByText('Nothing happened in this range')).toBeVisible();

  await office.reload();
  await expect(
    office.getByText('Mar 1 – Mar 10, 2025, against Feb 19 – Feb 28, 2025'),
  ).toBeVisible();
  await expectFigure(office, 'Redemption rate', '–');
  await button(office, 'Show 12 months').click();
  await expectFigure(office, 'New members', '1');
});

test('one tap on the lapsed opens a pip addressed to them', async ({ newShop, open, desk }) => {
  const shop = await newShop();
  await Promise.all([shop.addMember(), shop.addMember()]);
  await desk.advanceClock(40 * DAY);
  await shop.addMember();

  const office = await open(shop.owner, '/office/reports');
  await office.getByRole('button', { name: "2 members haven't been in for 30 days" }).click();
  await writePip(office);
  await button(office, 'Next').click();
  await expect(office.getByText('2 of 3 members')).toBeVisible();
});

test('Reports are current on coming back to them, and say so when they cannot be', async ({
  newShop,
  open,
  allowConsoleError,
}) => {
  const shop = await newShop();
  const [reader] = await Promise.all([shop.addMember(), shop.addMember()]);
  const pipId = await publishPip(shop, { isPublic: true });
  const office = await open(shop.owner, '/office/reports');
  async function leaveAndReturn() {
    await office.getByRole('tab', { name: 'Members' }).click();
    await office.getByRole('tab', { name: 'Reports' }).click();
  }
  await expectFigure(office, 'Pip views', '0');

  await reader.call('pips.view', { pipId });
  allowConsoleError(/ERR_FAILED/);
  await office.route('**/report', (route) => route.abort());
  await leaveAndReturn();
  await expect(office.getByText('These figures may be out of date')).toBeVisible();

  await office.unroute('**/report');
  await leaveAndReturn();
  await expectFigure(office, 'Pip views', '1');
  await expectFigure(office, "Each pip's funnel", '50%');
});
