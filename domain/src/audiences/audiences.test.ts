import { describe, expect, it } from 'vitest';
import { editAudience } from './edit';
import { presetsOn } from './presets';
import { audienceSchema } from './schema';

describe('an audience', () => {
  it.each([
    undefined,
    null,
    '',
    'everyone',
    {},
    { tags: undefined },
    { tags: null },
    { tags: [] },
    { tags: [' '] },
    { tag: ['vip'] },
    { tiers: ['gold'], tagz: ['vip'] },
    { tiers: [] },
    { tiers: ['platinum'] },
    { inactiveDays: 0 },
    { inactiveDays: 1.5 },
    { visitedWithinDays: '7' },
    { joinedAfter: '2027-02-30' },
  ])('is refused, and never read as everyone, when it is %j', (broken) => {
    expect(audienceSchema.safeParse(broken).success).toBe(false);
  });

  it('counts the spellings of a tag as one', () => {
    expect(audienceSchema.parse({ tags: ['VIP', 'vip', ' vip ', 'ＶＩＰ'] })).toEqual({
      tags: ['vip'],
    });
  });

  it('drops a filter that is cleared, and is all members once the last one is', () => {
    const gold = editAudience({ tags: ['vip'], tiers: ['gold'] }, { tags: [] });

    expect(gold).toStrictEqual({ tiers: ['gold'] });
    expect(editAudience(gold, { tiers: undefined })).toBe('all');
  });

  it('has presets that the server accepts as they are', () => {
    const filters = presetsOn('2027-03-10').map((preset) => preset.filter);

    expect(filters.map((filter) => audienceSchema.parse(filter))).toEqual(filters);
    expect(filters).toContainEqual({ joinedAfter: '2027-02-08' });
  });
});
