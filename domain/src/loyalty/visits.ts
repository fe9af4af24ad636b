import { dayOf, type Instant } from '../time';

/** What counts as coming in. */
export const VISIT_ACTIONS = ['stamped', 'redeemed', 'rewarded', 'checkedIn'] as const;

// A later day counts too: a request from before midnight can commit after one from the next day.
export const hasVisitedToday = (lastVisitAt: Instant | null, now: Instant, timeZone: string) =>
  lastVisitAt !== null && dayOf(lastVisitAt, timeZone) >= dayOf(now, timeZone);
