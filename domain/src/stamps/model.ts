import type { CampaignContent } from '../campaigns/model';
import type { Day, Instant } from '../time';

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

export interface StampCard extends CampaignContent {
  stampsRequired: number;
  reward: string;
  icon: StampIcon;
  expiryDays: number | null;
  status: 'live' | 'ended';
}

/** One member's run at a card. It repeats the card's wording, so the Wallet needs no other read. */
export interface StampProgress extends Pick<
  StampCard,
  'channelId' | 'title' | 'stampsRequired' | 'reward' | 'icon'
> {
  id: string;
  stampCardId: string;
  userId: string;
  stamps: number;
  state: 'collecting' | 'complete' | 'rewarded' | 'expired';
  startedAt: Instant;
  /** The channel day of the first stamp, whose cohort a completion counts towards. */
  startedDay: Day;
  completedAt: Instant | null;
  expiresAt: Instant | null;
}
