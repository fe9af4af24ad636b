import { dayOf, type Instant } from '../time';
import { countOf, countsIn } from './figures';
import { FEWEST_SHOWN, FUNNEL, type SealedMonth } from './model';
import type { Ledger } from './months';
import { monthOf, periodsOf, wholeMonth, type DayRange } from './range';

/*
 * What an owner may learn from the sealed book. The difference of two ranges a day apart, or of two
 * looks at a running month, would be one person. So figures are given only for whole months that
 * are over, and never as a sum, from which a hidden month could be worked out.
 */

// An owner can change the channel's zone, so a month is over only once it is over everywhere.
const LAST_ZONE = 'Etc/GMT+12';

/** The whole months that `range` touches, from the one that holds `since` to the last finished. */
export function finishedMonths(range: DayRange, since: Instant, now: Instant) {
  const [firstDay, today] = [dayOf(since, LAST_ZONE), dayOf(now, LAST_ZONE)];
  return periodsOf(range, 'month')
    .map(({ from }) => wholeMonth(from))
    .filter(({ to }) => to >= firstDay && to < today);
}

export function sealedMonth(sealed: Ledger, month: DayRange): SealedMonth {
  const counts = countsIn(sealed, month);
  const steps = FUNNEL.map((step) => {
    const count = countOf(counts, step);
    return [step, count < FEWEST_SHOWN ? null : count];
  });
  return { month: monthOf(month.from), funnel: Object.fromEntries(steps) as SealedMonth['funnel'] };
}
