import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TIERS } from '../members/model';
import { keysMeeting } from './keys';
import { AUDIENCE_LIMITS } from './model';

// The emulator does not enforce the limit of 100, so no server test would notice.
it('keeps the widest audience within the filters and sort orders that Firestore allows', () => {
  const tags = range(AUDIENCE_LIMITS.tags).map(String);
  const [dateFilters, sortOrders] = [3, 3];

  fc.assert(
    fc.property(fc.subarray([...TIERS], { minLength: 1 }), (tiers) => {
      const disjunctions = keysMeeting('shop', { tiers, tags }).length;
      expect(disjunctions * (1 + dateFilters) + sortOrders).toBeLessThanOrEqual(100);
    }),
    { seed: 3 },
  );
});
