import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tidyLine } from '../text';
import { parseSearch, searchKeysOf } from './search';

function finds(text, displayName) {
  const member = { displayName, memberNo: '482913' };
  const { key, matches } = parseSearch(text);
  return searchKeysOf(member).includes(key) && matches(member);
}

describe('searching members', () => {
  it.each([
    ['chen', 'Maya Chen'],
    ['CHEN may', 'Maya Chen'],
    ['zoe', 'Zoë Müller'],
    ['MÜL', 'Zoe Muller'],
    ['soren', 'Søren Strauß'],
    ['strauss', 'Søren Strauß'],
    ['ipek', 'İpek Yılmaz'],
    ['nguyen', 'Nguyễn Thị Đào'],
    ['obrien', "Pat O'Brien"],
    ['o’brien', "Pat O'Brien"],
    ['marie', 'Anne-Marie Roy'],
    ['anne-marie', 'Anne Marie Roy'],
    ['ＣＨＥＮ', 'Maya Chen'],
    ['ива', 'Ольга Иванова'],
    ['陳', '陳大文'],
    ['大文', '陳大文'],
    ['陳大文', '陳 大文'],
    ['david', '陳David'],
    ['さくら', '山田さくら'],
    ['민수', '김민수'],
    ['wolfeschlegelstein', 'Hubert Wolfeschlegelsteinhausen'],
    ['4829', 'Maya Chen'],
    ['482 913', 'Maya Chen'],
    ['No. 482913', 'Maya Chen'],
    ['#482913', 'Maya Chen'],
  ])('finds with "%s" the member %s', (text, name) => {
    expect(finds(text, name)).toBe(true);
  });

  it.each([
    ['hen', 'Maya Chen'],
    ['maya lee', 'Maya Chen'],
    ['陳文', '陳大文'],
    ['wolfeschlegelberg', 'Hubert Wolfeschlegelsteinhausen'],
    ['2913', 'Maya Chen'],
    ['.*', 'Maya Chen'],
  ])('does not find with "%s" the member %s', (text, name) => {
    expect(finds(text, name)).toBe(false);
  });

  it('finds anyone by their whole name, and keeps the index small', () => {
    const names = fc
      .string({ unit: 'grapheme', maxLength: 20 })
      .map((text) => tidyLine(`A${text}`));
    fc.assert(
      fc.property(names, (displayName) => {
        expect(finds(displayName, displayName)).toBe(true);
        expect(searchKeysOf({ displayName, memberNo: '482913' }).length).toBeLessThan(300);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
