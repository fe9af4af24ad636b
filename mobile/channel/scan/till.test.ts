import { MINUTE } from '@pipfold/domain/time';
import { describe, expect, it } from 'vitest';
import { guestAt, IDLE_TILL, nextTill, withLatest } from './till';

const MAYA = { userId: 'maya', memberNo: '111111', displayName: 'Maya', points: 0, runs: [] };
const NOOR = { ...MAYA, userId: 'noor', memberNo: '222222', displayName: 'Noor' };

const after = (...events) => events.reduce(nextTill, IDLE_TILL);
const found = (guest, kind = 'member') => ({ kind: 'found', scanned: { kind, guest } });
const stamped = (stamps) => ({
  kind: 'stamped',
  served: { entryId: `stamp${stamps}`, points: 10, run: { id: 'run', stamps } },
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
      ofTurn: [{ id: 'stamp1' }],
    });
  });

  it("keeps one customer's Undo out of the next one's turn", () => {
    const till = after(found(MAYA), stamped(1), { kind: 'cleared' }, found(NOOR), stamped(2));
    expect(till.ofTurn).toMatchObject([{ displayName: 'Noor' }]);
  });

  it('remembers each action once, for as long as it can be undone', () => {
    const [late, last, latest] = [0, 1, 6].map((id) => ({ id, at: id * MINUTE }));
    expect([late, last, latest, latest].reduce(withLatest, [])).toEqual([latest, last]);
  });

  it('forgets only the action that was undone, and keeps the coupon on screen', () => {
    const redeemed = { kind: 'redeemed', served: { entryId: 'use' } };
    const till = after(found(MAYA, 'coupon'), redeemed, stamped(1), {
      kind: 'undone',
      action: { id: 'stamp1' },
    });
    expect(till).toMatchObject({ ofTurn: [{ kind: 'redeemed' }], scanned: { kind: 'coupon' } });
  });

  it('ignores a late refresh of someone who has gone', () => {
    expect(guestAt(after(found(NOOR), { kind: 'refreshed', guest: MAYA }))).toBe(NOOR);
  });
});
