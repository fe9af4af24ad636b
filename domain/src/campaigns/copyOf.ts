import { addDays, dayOf, daysBetween, type Instant } from '../time';
import type { Campaign } from './model';

/** The draft for a duplicate. Once a campaign has started, its copy runs as long from today. */
export function copyOf({ draft, startsAt }: Campaign, now: Instant, timeZone: string) {
  if (!('endDay' in draft) || startsAt === null || startsAt > now) return draft;
  const days = daysBetween(dayOf(startsAt, timeZone), draft.endDay);
  return { ...draft, startDay: '', endDay: addDays(dayOf(now, timeZone), days) };
}
