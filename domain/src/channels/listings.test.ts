import { describe, expect, it } from 'vitest';
import { listingsOf, onShelf } from './listings';

const NOW = 1000;
const offer = (category, expireAt = NOW + 1) => ({
  pipId: 'pip',
  title: 'Sale',
  category,
  expireAt,
});
const cafe = (...offers) => ({ status: 'active', category: 'food', offers });

const shelfOf = (shop, category = null) =>
  ['offers', 'quiet'].filter((shelf) => onShelf([shop], shelf, category, NOW).length > 0).join();

describe('where the map lists a shop', () => {
  it('is among the offers with a live pip, and among the quiet shops without', () => {
    expect(shelfOf(cafe(offer('food')))).toBe('offers');
    expect(shelfOf(cafe())).toBe('quiet');
  });

  it('is under its own category and under that of a live pip', () => {
    const sellsMugs = cafe(offer('retail'));
    expect(shelfOf(sellsMugs, 'food')).toBe('offers');
    expect(shelfOf(sellsMugs, 'retail')).toBe('offers');
    expect(shelfOf(sellsMugs, 'beauty')).toBe('');
  });

  it('does not wait for the sweep once a pip has run out', () => {
    const wasSelling = cafe(offer('retail', NOW));
    expect(onShelf([wasSelling], 'quiet', null, NOW)).toEqual([cafe()]);
    expect(shelfOf(wasSelling)).toBe('quiet');
    expect(shelfOf(wasSelling, 'retail')).toBe('');
  });

  it.each(['suspended', 'closing'])('is nowhere while it is %s', (status) => {
    expect(listingsOf({ ...cafe(offer('food')), status })).toEqual([]);
  });
});
