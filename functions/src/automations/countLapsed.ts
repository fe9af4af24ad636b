import { meets } from '@pipfold/domain/audiences/criteria';
import { lapseIsAnswered } from '@pipfold/domain/automations/plan';
import { seatId } from '@pipfold/domain/ids';
import { countAudience, criteriaFor } from '../audiences/query';
import type { Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';

/** The inactive audience, less those whose absence has already had its win-back. */
export const countLapsed: Handler<'automations.countLapsed'> = (call, { inactiveDays }) =>
  transactWithoutLocks(call, async (work) => {
    const { db, channel } = call;
    const [lapsed, everSent] = await Promise.all([
      countAudience(call, channel, { inactiveDays }),
      work.query(
        db.automationDues.where('channelId', '==', channel.id).where('history.winBackAt', '>', 0),
      ),
    ]);
    const members = await work.getAll(
      everSent.map(({ userId }) => db.members.doc(seatId(channel.id, userId))),
    );

    const criteria = criteriaFor(call, channel, { inactiveDays });
    const answered = everSent.filter(({ history }, index) => {
      const member = members[index];
      return member && meets(member, criteria) && lapseIsAnswered(history, member.lastActiveAt);
    });
    return { count: Math.max(0, lapsed - answered.length) };
  });
