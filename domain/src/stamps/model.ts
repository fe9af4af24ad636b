import type { CampaignContent } from '../campaigns/model';
import { MINUTE, type Day, type Instant } from '../time';

export const STAMP_ICONS = [
  'coffee',
  'croissant',
  'pizza',
  'iceCream',
  'leaf',
  'scissors',
  'sparkles',
  'dumbbell',
  'bag',
  'book',
  'paw',
  'star',
] as const;
export type StampIcon = (typeof STAMP_ICONS)[number];

export const STAMP_LIMITS = {
  fewestStamps: 2,
  mostStamps: 30,
  titleLength: 60,
  rewardLength: 80,
  expiryDays: 730,
  /** Live at once, at one channel. */
  liveCards: 20,
  /** Unfinished or waiting for their reward, that are shown for one member of one channel. */
  openProgresses: 100,
} as const;

/** The least time between two stamps for one member on one card. */
export const STAMP_INTERVAL = 10 * MINUTE;

/** What is printed on a card. */
export interface StampCardFace {
  title: string;
  stampsRequired: number;
  reward: string;
  icon: StampIcon;
}

export interface StampCard extends CampaignContent, StampCardFace {
  expiryDays: number | null;
  status: 'live' | 'ended';
}

/** The states in which a progress can still take a stamp or give its reward. */
export const OPEN_STATES = ['collecting', 'complete'] as const;

/** One member's run at a card. It repeats the card's wording, so the Wallet needs no other read. */
export interface StampProgress extends StampCardFace {
  id: string;
  channelId: string;
  stampCardId: string;
  userId: string;
  /** 1 for the member's first run at this card. */
  round: number;
  stamps: number;
  state: (typeof OPEN_STATES)[number] | 'rewarded' | 'expired';
  startedAt: Instant;
  /** The channel day of the first stamp, whose cohort a completion counts towards. */
  startedDay: Day;
  lastStampAt: Instant;
  completedAt: Instant | null;
  /** The first instant at which it takes no stamp and gives no reward. */
  expiresAt: Instant | null;
}

export const faceOf = ({ title, stampsRequired, reward, icon }: StampCardFace): StampCardFace => ({
  title,
  stampsRequired,
  reward,
  icon,
});
