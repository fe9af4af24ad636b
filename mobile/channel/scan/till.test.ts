import { MINUTE } from '@pipfold/domain/time';
import { describe, expect, it } from 'vitest';
import { guestAt, IDLE_TILL, nextTill } from './till';

const MAYA = { userId: 'maya', memberNo: '111111', displayName: 'Maya', points: 0, runs: [] };
const NOOR = { ...MAYA, userId: 'noor', memberNo: '222222', displayName: 'Noor' };

const after = (...events) => events.reduce(nextTill, IDLE_TILL);
const found = (guest, kind = 'member') => ({ kind: 'found', scanned: { kind, guest } });
const stamped = (stamps, at = 0) => ({
  kind: 'stamped',
  served: { entryId: `stamp${stamps}`, at, points: 10, run: { id: 'run', stamps } },
});

describe('the till', () => {
  it('applies each answer to the member on screen', () => {
    expect(guestAt(after(found(MAYA), stamped(1), stamped(2)))).toMatchObject({
      points: 10,
      visitedToday: true,
      runs: [{ stamps: 2 }],
    });
  });

  it('keeps the member and their Undo through a refusal', () => {
    const till = after(found(MAYA), stamped(1), { kind: 'failed' });
    expect(till).toMatchObject({
      scanned: { guest: { userId: 'maya' } },
      recent: [{ id: 'stamp1' }],
    });
  });

  it('remembers what can be undone from one customer to the next, for five minutes', () => {
    const namesAt = (at) =>
      after(found(MAYA), stamped(1), { kind: 'cleared' }, found(NOOR), stamped(2, at)).recent.map(
        ({ displayName }) => displayName,
      );
    expect(namesAt(5 * MINUTE)).toEqual(['Noor', 'Maya']);
    expect(namesAt(6 * MINUTE)).toEqual(['Noor']);
  });

  it('offers Redeem again only when the redemption itself is undone', () => {
    const served = [
      found(MAYA, 'coupon'),
      { kind: 'redeemed', served: { entryId: 'use', at: 0 } },
      stamped(1),
    ];
    const afterUndoing = (id) => after(...served, { kind: 'undone', action: { id } });
    expect(afterUndoing('stamp1')).toMatchObject({
      redemptionId: 'use',
      scanned: { kind: 'coupon' },
    });
    expect(afterUndoing('use')).toMatchObject({ redemptionId: null, recent: [{ id: 'stamp1' }] });
  });

  it('ignores a late refresh of someone who has gone', () => {
    expect(guestAt(after(found(NOOR), { kind: 'refreshed', guest: MAYA }))).toBe(NOOR);
  });
});
