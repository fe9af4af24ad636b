import { pointsChange } from '@pipfold/domain/loyalty/forms';
import { withPoints } from '@pipfold/domain/loyalty/tiers';
import { refuse } from '@pipfold/domain/refusals';
import { record } from '../activity/recorder';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { transactWithoutLocks } from '../core/transact';
import { memberRef, servedBy } from '../counter/atTill';
import { updateMember } from '../members/membership';

export const adjustPoints: Handler<'counter.adjustPoints'> = (call, input) =>
  transactWithoutLocks(
    call,
    once(call, async (work) => {
      const member = (await work.get(memberRef(call, input.userId))) ?? refuse('notFound');
      if (member.status !== 'active') refuse('memberLeft');

      const points = pointsChange(input);
      const standing = withPoints(member, points, call.channel.loyalty);
      if (standing.points < 0) refuse('notEnoughPoints');

      updateMember(work, member, standing);
      record(work, call.channel, servedBy(call, member), {
        kind: 'pointsAdjusted',
        points,
        reason: input.reason,
      });
      return standing;
    }),
  );
