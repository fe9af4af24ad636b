import { expect, it, vi } from 'vitest';
import '@/lib/i18n/setup';
import { describeAudience } from './describeAudience';

vi.mock('@/lib/format/locale', () => ({ deviceLocale: 'en-US' }));

it.each([
  ['All members', 'all'],
  ['Silver or Gold members', { tiers: ['gold', 'silver'] }],
  ['Members tagged “a”, “b” or “c”', { tags: ['a', 'b', 'c'] }],
  ['Members who visited in the last day', { visitedWithinDays: 1 }],
  [
    'Gold members tagged “vip” who joined on or after Mar 1, 2027 and have not visited for 30 days',
    { tiers: ['gold'], tags: ['vip'], joinedAfter: '2027-03-01', inactiveDays: 30 },
  ],
  ['Members tagged “r&d” or “$t(common.save)”', { tags: ['r&d', '$t(common.save)'] }],
])('says: %s', (sentence, audience) => {
  expect(describeAudience(audience)).toBe(sentence);
});
