import type { Context } from '../core/context';
import type { Work } from '../core/work';

export const liveCardsOf = ({ db }: Context, channelId: string) =>
  db.stampCards.where('channelId', '==', channelId).where('status', '==', 'live');

/** A member's last run at a card, whatever became of it. */
export async function latestProgress(work: Work, stampCardId: string, userId: string) {
  const [latest] = await work.query(
    work.db.stampProgress
      .where('userId', '==', userId)
      .where('stampCardId', '==', stampCardId)
      .orderBy('round', 'desc')
      .limit(1),
  );
  return latest;
}
