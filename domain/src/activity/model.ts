import type { Day, Instant } from '../time';

interface CouponFacts {
  couponId: string;
  title: string;
  /** The pip that the coupon was collected from. */
  pipId: string | null;
  /** Set where being offered the coupon is private to the customer. */
  sealed: boolean;
}

interface StampCardFacts {
  stampCardId: string;
  title: string;
  progressId: string;
}

/** Where a stamp stands on its card. */
export interface StampPlace {
  stampCardId: string;
  /** 1 for the card's first stamp. */
  stamps: number;
  stampsRequired: number;
  /** The day on which the card was started. */
  cohortDay: Day;
}

/** Something that happened to one member. It is counted, and written to the activity log. */
export type MemberEvent =
  | { kind: 'joined' }
  | { kind: 'left' }
  /** Recorded beside a member's first stamp, redemption, reward or check-in of a channel day. */
  | { kind: 'visited'; first: boolean; points: number }
  | { kind: 'checkedIn' }
  | ({ kind: 'collected' } & CouponFacts)
  | ({ kind: 'redeemed'; instanceId: string; cohortDay: Day } & CouponFacts)
  | ({ kind: 'stamped' } & StampPlace & StampCardFacts)
  | ({ kind: 'rewarded'; reward: string } & StampCardFacts)
  | { kind: 'pointsAdjusted'; points: number; reason: string }
  /** `keptOnCard` is set for a stamp whose card had to stay full. */
  | { kind: 'undone'; undid: 'stamped' | 'redeemed'; title: string; keptOnCard?: StampPlace };

/** Something that happened to a pip. It is only counted. */
export interface PipEvent {
  kind: 'reached' | 'viewed' | 'shared';
  pipId: string;
  count: number;
  /** Set where receiving the pip is private to the customer. */
  sealed: boolean;
}

/** When an event happened on the channel's own clock. */
export interface Moment {
  day: Day;
  hour: number;
}

/** Read by the channel's owner and by the member it is about. It holds no names. */
export type ActivityEntry<Event extends MemberEvent = MemberEvent> = Event &
  Moment & {
    id: string;
    channelId: string;
    /** Null once the member has deleted their account. */
    userId: string | null;
    cashierId: string | null;
    at: Instant;
    /** An undone entry stays in the log and leaves the totals. */
    undone: boolean;
  };

export type Metric =
  | 'joins'
  | 'leaves'
  | 'visits'
  | 'firstVisits'
  | 'checkIns'
  | 'collects'
  | 'redemptions'
  | 'stamps'
  | 'cardsStarted'
  | 'rewards'
  | 'undos'
  | 'reached'
  | 'views'
  | 'shares'
  // These two count on the day of the collect or the first stamp, not the day they happened.
  | 'collectsUsed'
  | 'cardsCompleted';

export type Counts = Partial<Record<Metric, number>>;

/** A channel's counts for one day, or for several days added together. */
export interface Totals {
  channel?: Counts;
  pips?: Record<string, Counts>;
  coupons?: Record<string, Counts>;
  stampCards?: Record<string, Counts>;
  cashiers?: Record<string, Counts>;
  /** Visits by hour, 0 to 23. */
  visitHours?: Record<string, number>;
  /** By card and stamp number: how many of the cards started have reached that stamp. */
  stampsReached?: Record<string, Record<string, number>>;
}

/** The owner reads the open book. The sealed one could identify people, so only the server does. */
export type Book = 'open' | 'sealed';

/** Part of a day's totals, waiting to be folded into its month. */
export interface DayTotalsShard {
  id: string;
  channelId: string;
  book: Book;
  day: Day;
  totals: Totals;
  foldAt: Instant;
}

export interface MonthTotals {
  id: string;
  channelId: string;
  book: Book;
  /** `YYYY-MM`. */
  month: string;
  /** Totals by day, as JSON: Firestore is several times slower to read them as nested maps. */
  days: string;
  /** Joins less leaves, so that a report can add up earlier months without reading their days. */
  netJoins: number;
}
