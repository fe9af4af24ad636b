import { tally } from '@pipfold/domain/activity/tally';
import { channelFigures } from '@pipfold/domain/reports/channelFigures';
import { ledgerOf } from '@pipfold/domain/reports/months';
import { wallClock } from '@pipfold/domain/time';
import { unescape } from 'es-toolkit';
import { parse } from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import '@/lib/i18n/setup';
import { changeText } from '../describe/cells';
import { describeReport } from '../describe/describeReport';
import { reportHtml } from '../pdf/reportHtml';
import { activityCsv, membersCsv } from './listCsv';
import { reportCsv } from './reportCsv';

vi.mock('@/lib/format/locale', () => ({ deviceLocale: 'en-US' }));

const CHICAGO = 'America/Chicago';
const EVENING = Date.parse('2027-09-08T02:23Z');
const CHANNEL = { name: 'Corner Café', logoUrl: null, theme: 'amber', timeZone: CHICAGO };
const REDEEMED = {
  ...wallClock(EVENING, CHICAGO),
  kind: 'redeemed',
  at: EVENING,
  title: 'Treat',
  cohortDay: '2027-09-06',
};

function exported({
  events = [],
  channel,
  range = { from: '2027-09-06', to: '2027-09-08' },
  ...figures
} = {}) {
  const report = {
    ...channelFigures(ledgerOf([], events.flatMap(tally)), range, 0),
    ...{ coupons: [], stampCards: [], pips: [], automations: [], cashiers: [], birthdays: null },
    mix: { total: 0, recency: [0, 0, 0, 0] },
    madeAt: EVENING,
    ...figures,
  };
  const description = describeReport(report, { ...CHANNEL, ...channel });
  return { csv: parse(reportCsv(description)).data, page: reportHtml(description, 'report') };
}

const textOf = (page) =>
  unescape(page.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' '));

describe('a report as CSV and as a page to print', () => {
  it("puts a Chicago evening's redemption on that evening's day in both", () => {
    const { csv, page } = exported({
      events: [REDEEMED],
      coupons: [{ title: 'Treat', counts: { redemptions: 1 } }],
    });
    const table = csv.findIndex(([title]) => title === 'Collects and redemptions');
    expect(csv.slice(table + 1, table + 5)).toEqual([
      ['Day', 'Collected', 'Redemptions'],
      ['2027-09-06', '0', '0'],
      ['2027-09-07', '0', '1'],
      ['2027-09-08', '0', '0'],
    ]);
    expect(textOf(page)).toContain(
      'Day Collected Redemptions Sep 6, 2027 0 0 Sep 7, 2027 0 1 Sep 8, 2027 0 0',
    );
  });

  it('shows a dash for 0 of 0, and no NaN, for a single empty day', () => {
    const { csv, page } = exported({ range: { from: '2027-09-06', to: '2027-09-06' } });
    expect(csv).toContainEqual(['Redemption rate', '–', '–', '', '0 of 0']);
    expect(textOf(page)).toContain('Redemption rate – 0 of 0');
    expect(page + csv.flat().join()).not.toMatch(/NaN|Infinity|undefined|\{\{/);
  });

  it('keeps what an owner typed as text', () => {
    const title = '<img src=x> {{count}} $t(reports.title)';
    const { csv, page } = exported({
      channel: { name: '=1+1 <b>' },
      coupons: [{ title, counts: { redemptions: 2 } }],
    });
    expect(csv[0]).toEqual(['Channel', "'=1+1 <b>"]);
    expect(page).not.toMatch(/<img|=1\+1 <b>/);
    expect(textOf(page)).toContain(`“${title}” was redeemed 2 times`);
  });

  it('withholds small birthday figures, and gives its coupon no rate', () => {
    const funnel = { reached: 9, views: 5, collects: null, collectsUsed: null, shares: null };
    const { csv, page } = exported({
      birthdays: [{ month: '2027-08', funnel }],
      automations: [{ kind: 'birthday', pip: {}, coupon: { redemptions: 1 } }],
    });
    expect(csv).toContainEqual(['2027-08', '9', '5', ...Array(3).fill('fewer than 5')]);
    expect(csv).toContainEqual(['Birthday month', '1', 'private', 'private', 'private']);
    expect(textOf(page)).toContain('August 2027 9 5 fewer than 5 fewer than 5 fewer than 5');
  });
});

describe('a list as CSV', () => {
  const member = (displayName) => ({
    displayName,
    memberNo: '123456',
    tier: 'gold',
    points: 1200,
    tags: ['vip', 'oat'],
    note: '',
    joinedAt: EVENING,
    lastVisitAt: null,
  });

  it('keeps each name as text in one cell, marked for Excel as UTF-8', () => {
    const csv = membersCsv(['=1+1', 'Zoë "Z", 陳'].map(member), CHICAGO);
    expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parse(csv).data.slice(1)).toEqual([
      ['123456', "'=1+1", 'Gold', '1200', 'vip, oat', '2027-09-07', '', ''],
      ['123456', 'Zoë "Z", 陳', 'Gold', '1200', 'vip, oat', '2027-09-07', '', ''],
    ]);
  });

  it.each(['+1', '-1', '@A1', '=1+1\nand a second line'])('keeps the note %j as text', (note) => {
    expect(parse(membersCsv([{ ...member('Al'), note }], CHICAGO)).data[1].at(-1)).toBe(`'${note}`);
  });

  it("leaves -3 a number, and times on the shop's clock", () => {
    const entry = {
      kind: 'pointsAdjusted',
      points: -3,
      reason: 'Typo',
      at: EVENING,
      cashierId: 'gone',
    };
    expect(activityCsv([{ entry, member: null, cashier: null }], CHICAGO).split('\r\n')[1]).toBe(
      '2027-09-07,21:23,Points,Points deducted: Typo,Former member,,Former cashier,-3,',
    );
  });
});

it.each([
  [0, 3, '+3'],
  [4, 8, '+4'],
  [100, 112, '+12%'],
  [100, 0, '-100%'],
  [5000, 4999, '-1'],
  [0, 0, ''],
])('words a change from %i to %i as "%s"', (before, value, text) => {
  expect(changeText({ before, value })).toBe(text);
});
