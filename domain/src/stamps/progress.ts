import { refuse } from '../refusals';
import { DAY, type Day, type Instant } from '../time';
import { faceOf, STAMP_INTERVAL, type StampCard, type StampProgress } from './model';

/** The state by the clock, which may be ahead of the sweep that stores it. */
export function progressStateAt(
  { state, expiresAt }: Pick<StampProgress, 'state' | 'expiresAt'>,
  now: Instant,
): StampProgress['state'] {
  return state !== 'rewarded' && expiresAt !== null && now >= expiresAt ? 'expired' : state;
}

interface Stamping {
  card: StampCard;
  /** The member's last run at this card, whatever became of it. */
  latest: StampProgress | undefined;
  userId: string;
  hasGrant: boolean;
  now: Instant;
  today: Day;
  idOfRound: (round: number) => string;
}

function startProgress(stamping: Stamping): StampProgress {
  const { card, latest, userId, hasGrant, now, today, idOfRound } = stamping;
  if (card.status !== 'live') refuse('campaignEnded');
  if (card.visibility === 'granted' && !hasGrant) refuse('notOffered');

  const round = (latest?.round ?? 0) + 1;
  return {
    ...faceOf(card),
    id: idOfRound(round),
    channelId: card.channelId,
    stampCardId: card.id,
    userId,
    round,
    stamps: 1,
    state: 'collecting',
    startedAt: now,
    startedDay: today,
    lastStampAt: now,
    completedAt: null,
    expiresAt: card.expiryDays === null ? null : now + card.expiryDays * DAY,
  };
}

/** The run that one more stamp lands on: the open one, or else a new one. */
export function withStamp(stamping: Stamping): StampProgress {
  const { latest, now } = stamping;
  if (!latest) return startProgress(stamping);

  const nextAt = latest.lastStampAt + STAMP_INTERVAL;
  if (now < nextAt) refuse('stampAlreadyAdded', { nextAt });
  if (progressStateAt(latest, now) !== 'collecting') return startProgress(stamping);

  const stamped = { ...latest, stamps: latest.stamps + 1, lastStampAt: now };
  return stamped.stamps < latest.stampsRequired
    ? stamped
    : { ...stamped, state: 'complete', completedAt: now };
}

/**
 * The run that loses a stamp when one on `own` is undone. Only the latest run takes stamps, so an
 * earlier full one stays full and the latest pays for it. Null if the latest has none to give.
 */
export function runToTakeStampFrom(own: StampProgress, latest: StampProgress, now: Instant) {
  if (progressStateAt(own, now) === 'expired') return own;
  const state = progressStateAt(latest, now);
  return state === 'collecting' || state === 'complete' ? latest : null;
}

/** A run with only the stamps given at these times, or null if none is left. */
export function withOnlyStamps(
  progress: StampProgress,
  stampedAt: Instant[],
  now: Instant,
): StampProgress | null {
  if (stampedAt.length === 0) return null;
  return {
    ...progress,
    stamps: stampedAt.length,
    state: progressStateAt({ ...progress, state: 'collecting' }, now),
    lastStampAt: Math.max(...stampedAt),
    completedAt: null,
  };
}

export function withRewardGiven(progress: StampProgress, now: Instant): StampProgress {
  const state = progressStateAt(progress, now);
  if (state === 'rewarded') refuse('rewardAlreadyGiven');
  if (state === 'expired') refuse('stampCardExpired');
  if (state === 'collecting') refuse('rewardNotReady');
  return { ...progress, state: 'rewarded' };
}
