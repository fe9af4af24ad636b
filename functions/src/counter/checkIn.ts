import { hasVisitedToday } from '@pipfold/domain/loyalty/visits';
import { refuse } from '@pipfold/domain/refusals';
import type { Handler } from '../core/handler';
import { recordVisit } from '../loyalty/recordVisit';
import { atTill, memberRef, requireServable } from './atTill';

export const checkIn: Handler<'counter.checkIn'> = (call, { userId }) => {
  const ref = memberRef(call, userId);
  return atTill(call, [ref], async (work) => {
    const member = requireServable(call, await work.get(ref));
    if (hasVisitedToday(member.lastVisitAt, work.now, call.channel.timeZone)) {
      refuse('alreadyCheckedIn');
    }
    return recordVisit(work, call, member, { kind: 'checkedIn' });
  });
};
