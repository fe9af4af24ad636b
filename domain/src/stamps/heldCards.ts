import type { Instant } from '../time';
import { faceOf, type StampCard, type StampCardFace, type StampProgress } from './model';
import { progressStateAt } from './progress';

/** A live card that a member may start. */
export type OfferedCard = StampCardFace & Pick<StampCard, 'id' | 'expiryDays'>;

/** A progress that does not say whose it is. */
export type CardRun = Omit<StampProgress, 'userId'>;

/** A card as its member and the till see it. */
export interface HeldCard extends StampCardFace {
  /** Unique in a list, and the same before and after a card's first stamp. */
  key: string;
  stampCardId: string;
  stamps: number;
  expiresAt: Instant | null;
  /** How long a card that is not started yet would last. */
  expiryDays: number | null;
  /** The full progress whose reward is waiting, if this is one. */
  rewardId: string | null;
}

const held = (run: CardRun): HeldCard => ({
  ...faceOf(run),
  key: run.state === 'complete' ? run.id : run.stampCardId,
  stampCardId: run.stampCardId,
  stamps: run.stamps,
  expiresAt: run.expiresAt,
  expiryDays: null,
  rewardId: run.state === 'complete' ? run.id : null,
});

const blank = (card: OfferedCard): HeldCard => ({
  ...faceOf(card),
  key: card.id,
  stampCardId: card.id,
  stamps: 0,
  expiresAt: null,
  expiryDays: card.expiryDays,
  rewardId: null,
});

/** Full cards first, then each that takes stamps, in an order that a stamp does not change. */
export function heldCards(offered: OfferedCard[], runs: CardRun[], now: Instant): HeldCard[] {
  const inState = (state: CardRun['state']) =>
    runs.filter((run) => progressStateAt(run, now) === state).map(held);

  const started = inState('collecting');
  const unstarted = offered.filter(({ id }) => !started.some((card) => card.stampCardId === id));
  const stampable = [...started, ...unstarted.map(blank)].sort(
    (a, b) => a.title.localeCompare(b.title) || a.key.localeCompare(b.key),
  );
  return [...inState('complete'), ...stampable];
}
