import { range } from 'es-toolkit';
import type { Stage } from '../stage';
import type { Cafe } from './openCafe';
import { isIn, type Period } from './patrons';

// Every third day, 17 times: one full card, and seven stamps on the next.
const JOINED_ON = -50;
const VISIT_DAYS = range(JOINED_ON + 1, 0, 3);

/** The demo customer's visits during `period`, through the real operations. */
export async function playCustomer(stage: Stage, cafe: Cafe, userId: string, period: Period) {
  const { id: channelId, ownerId } = cafe.channel;
  const joinedAt = stage.moment(JOINED_ON, '08:20');
  if (isIn(period, joinedAt)) await stage.call(joinedAt, userId, 'members.join', { channelId });

  const visits = VISIT_DAYS.map((day) => stage.moment(day, '08:25')).filter((at) =>
    isIn(period, at),
  );
  for (const at of visits) {
    const { run } = await stage.call(at, ownerId, 'addStamp', {
      channelId,
      userId,
      stampCardId: cafe.coffeeCard.id,
    });
    if (run.state === 'complete') {
      await stage.call(at, ownerId, 'counter.giveReward', { channelId, progressId: run.id });
    }
  }
  const isOldNews = period.to < stage.moment(-1, '00:00');
  if (isOldNews) await stage.call(period.to, userId, 'inbox.markAllRead', {});
}
