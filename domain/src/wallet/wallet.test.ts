import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../time';
import { searchCards, walletCards } from './cards';
import { cardThatGained } from './gains';
import { highlightsOf } from './highlights';

const NOW = Date.parse('2027-03-01T12:00Z');

const membership = (name, { status = 'active', ...rest } = {}) => ({
  id: name,
  channelId: name,
  channel: { name, status },
  memberNo: '204816',
  points: 0,
  joinedAt: 1,
  lastVisitAt: null,
  ...rest,
});
const progress = (id, rest) => ({
  id,
  channelId: 'Cafe',
  state: 'collecting',
  stamps: 1,
  stampsRequired: 10,
  expiresAt: null,
  ...rest,
});
const coupon = (id, validTo, channelId = 'Cafe') => ({ id, channelId, state: 'active', validTo });
const wallet = (holdings) =>
  walletCards(
    {
      memberships: [membership('Cafe')],
      progresses: [],
      coupons: [],
      pinnedChannelIds: [],
      ...holdings,
    },
    NOW,
  );
const ids = (items) => items.map(({ id }) => id);

describe('cards', () => {
  it('puts pinned cards first, then the last visited or joined', () => {
    const memberships = [
      membership('old'),
      membership('joined', { joinedAt: 5 }),
      membership('visited', { lastVisitAt: 9 }),
      membership('pinned'),
    ];
    expect(ids(wallet({ memberships, pinnedChannelIds: ['pinned', 'gone'] }))).toEqual([
      'pinned',
      'visited',
      'joined',
      'old',
    ]);
  });

  it('drops stamps that have expired without waiting for the server to say so', () => {
    const [card] = wallet({
      progresses: [progress('over', { expiresAt: NOW }), progress('open', { expiresAt: NOW + 1 })],
    });
    expect(ids(card.stampCards)).toEqual(['open']);
  });

  it('leads with the stamp card nearest its reward', () => {
    const progresses = [
      progress('long', { stamps: 5 }),
      progress('short', { stamps: 2, stampsRequired: 3 }),
    ];
    expect(ids(wallet({ progresses })[0].stampCards)).toEqual(['short', 'long']);
  });

  it.each(['  CAFE ', 'zoe’s', 'zoes caf', '2048', ''])('finds "Zoë\'s Café" by "%s"', (search) => {
    expect(searchCards(wallet({ memberships: [membership("Zoë's Café")] }), search)).toHaveLength(
      1,
    );
  });

  it('needs every word of a search to match', () => {
    expect(searchCards(wallet({}), 'cafe gym')).toEqual([]);
  });
});

describe('highlights', () => {
  it('lists what ends within three days, soonest first, then rewards', () => {
    const cards = wallet({
      progresses: [
        progress('reward', { state: 'complete', stamps: 10 }),
        progress('fading', { expiresAt: NOW + DAY }),
        progress('calm'),
      ],
      coupons: [coupon('far', NOW + 3 * DAY + 1), coupon('today', NOW + HOUR)],
    });
    expect(highlightsOf(cards, NOW).map(({ kind, id }) => [kind, id])).toEqual([
      ['coupon', 'today'],
      ['stamps', 'fading'],
      ['reward', 'reward'],
    ]);
  });

  it('leaves out channels that are suspended or were left', () => {
    const cards = wallet({
      memberships: [membership('Cafe', { status: 'suspended' })],
      coupons: [coupon('paused', NOW + HOUR), coupon('frozen', NOW + HOUR, 'Left')],
    });
    expect(highlightsOf(cards, NOW)).toEqual([]);
  });
});

describe('gains', () => {
  const one = wallet({ progresses: [progress('run')] });
  const two = wallet({ progresses: [progress('run', { stamps: 2 })] });

  it('notices a first stamp, a further one, points and a new card', () => {
    expect(cardThatGained(wallet({}), one)?.id).toBe('Cafe');
    expect(cardThatGained(one, two)?.id).toBe('Cafe');
    expect(
      cardThatGained(wallet({}), wallet({ memberships: [membership('Cafe', { points: 10 })] }))?.id,
    ).toBe('Cafe');
    expect(cardThatGained([], one)?.id).toBe('Cafe');
  });

  it('celebrates neither an undo nor an unchanged Wallet', () => {
    expect(cardThatGained(two, one)).toBeUndefined();
    expect(cardThatGained(two, two)).toBeUndefined();
  });
});
