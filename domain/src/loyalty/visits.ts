import { dayOf, type Instant } from '../time';

/** What counts as coming in. */
export const VISIT_ACTIONS = ['stamped', 'redeemed', 'rewarded', 'checkedIn'] as const;

// "Or later": a request from just before midnight can commit after one from just past it.
export const hasVisitedToday = (lastVisitAt: Instant | null, now: Instant, timeZone: string) =>
  lastVisitAt !== null && dayOf(lastVisitAt, timeZone) >= dayOf(now, timeZone);
