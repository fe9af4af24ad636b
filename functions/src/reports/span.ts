import { resolveRange, type RangeChoice } from '@pipfold/domain/reports/range';
import { dayOf } from '@pipfold/domain/time';
import type { ChannelCall } from '../core/handler';
import { endOfDay, startOfDay } from '../core/zones';

/** A chosen range on the channel's own clock, as days and as instants. */
export function spanOf({ channel: { timeZone }, now }: ChannelCall, choice: RangeChoice) {
  const range = resolveRange(choice, dayOf(now, timeZone));
  return {
    range,
    startsAt: startOfDay(range.from, timeZone),
    endsAt: endOfDay(range.to, timeZone),
  };
}
