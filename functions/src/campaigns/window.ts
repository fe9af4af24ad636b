import { refuse } from '@pipfold/domain/refusals';
import type { Day } from '@pipfold/domain/time';
import type { ChannelCall } from '../core/handler';
import { endOfDay, instantAt } from '../core/zones';

/** Days and times on the channel's clock. No start day means now, and no end time the day's end. */
interface LocalWindow {
  startDay: Day;
  startTime?: string;
  endDay: Day;
  endTime?: string;
}

/** The instants of a campaign's window. A start that has passed becomes now. */
export function windowOf(
  { now, channel: { timeZone } }: Pick<ChannelCall, 'now' | 'channel'>,
  { startDay, startTime, endDay, endTime }: LocalWindow,
) {
  const startsAt = startDay ? instantAt(startDay, startTime || '00:00', timeZone) : now;
  const endsAt = endTime ? instantAt(endDay, endTime, timeZone) : endOfDay(endDay, timeZone);
  if (endsAt <= now) refuse('endsInPast');
  if (endsAt <= startsAt) refuse('endsBeforeStart');
  return { startsAt: Math.max(startsAt, now), endsAt };
}
