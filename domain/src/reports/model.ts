import type { ActivityEntry, Counts } from '../activity/model';
import { LAPSED } from '../audiences/presets';
import type { AutomationKind } from '../automations/model';
import type { Member, Tier } from '../members/model';
import type { PageCursor } from '../paging';
import type { Instant } from '../time';
import type { DayRange, Grain } from './range';

/** A pip's way from the Inbox to the till, and on to friends. */
export const FUNNEL = ['reached', 'views', 'collects', 'collectsUsed', 'shares'] as const;
type FunnelStep = (typeof FUNNEL)[number];

/** Where in a day's totals each kind of campaign is counted. */
export const CAMPAIGN_SCOPES = { pip: 'pips', coupon: 'coupons', stampCard: 'stampCards' } as const;

/** A sealed figure below this reads "fewer than 5". */
export const FEWEST_SHOWN = 5;

/** The days without a visit at which each band of "time since the last visit" starts. */
export const RECENCY_BANDS = [0, 7, LAPSED.inactiveDays, 90] as const;

/** The kinds of entry behind each filter of the activity log. */
export const LOG_TOPICS = {
  redemptions: ['redeemed'],
  stamps: ['stamped'],
  rewards: ['rewarded'],
  collects: ['collected'],
  visits: ['visited', 'checkedIn'],
  members: ['joined', 'left'],
  corrections: ['undone', 'pointsAdjusted'],
} as const satisfies Record<string, ActivityEntry['kind'][]>;
export type LogTopic = keyof typeof LOG_TOPICS;

export const LOG_TOPIC_NAMES = Object.keys(LOG_TOPICS) as LogTopic[];

export interface Period extends DayRange {
  counts: Counts;
}

/** Counts over a range, and the same counts cut up for a chart. */
export interface Timeline<Part extends Period = Period> {
  range: DayRange;
  grain: Grain;
  counts: Counts;
  periods: Part[];
}

interface CampaignFigures {
  id: string;
  title: string;
  counts: Counts;
}

interface PipFigures extends CampaignFigures {
  publishAt: Instant;
}

interface StampCardFigures extends CampaignFigures {
  /** How many of the cards started stand at one stamp, at two, and so on up to one short. */
  unfinished: number[];
}

export interface CashierFigures {
  cashierId: string;
  /** Null once they have deleted their account. */
  name: string | null;
  counts: Counts;
}

/** The birthday pip's funnel for one finished month. Null stands for "fewer than 5". */
export interface SealedMonth {
  month: string;
  funnel: Record<FunnelStep, number | null>;
}

/** The members as they are now, whatever the range. */
export interface MemberMix {
  total: number;
  tiers: Record<Tier, number>;
  /** One count for each of `RECENCY_BANDS`. */
  recency: number[];
}

interface ReportPeriod extends Period {
  /** Members at the period's end. */
  members: number;
  /** The collects that came from a pip. */
  pipCollects: number;
}

export interface RangeReport extends Timeline<ReportPeriod> {
  madeAt: Instant;
  /** Members at the end of the range. */
  members: number;
  before: { range: DayRange; counts: Counts; members: number };
  /** Visits by weekday, Sunday first, and by hour. */
  busyHours: number[][];
  coupons: CampaignFigures[];
  stampCards: StampCardFigures[];
  pips: PipFigures[];
  /** What the open book holds on each automatic pip and on its coupon. */
  automations: { kind: AutomationKind; pip: Counts; coupon: Counts }[];
  /** Null where the birthday pip was never set up. */
  birthdays: SealedMonth[] | null;
  cashiers: CashierFigures[];
}

/** All that the Reports screen shows. The mix is asked for apart, as a new range does not change it. */
export type Report = RangeReport & { mix: MemberMix };

export interface CampaignReport extends Timeline {
  /** As in `StampCardFigures`, and empty for other kinds. */
  unfinished: number[];
}

export interface TeamReport {
  range: DayRange;
  /** The range's first instant and the first one after it, by which the log is queried. */
  startsAt: Instant;
  endsAt: Instant;
  cashiers: CashierFigures[];
}

export type ExportedMember = Pick<
  Member,
  'memberNo' | 'displayName' | 'tier' | 'points' | 'tags' | 'note' | 'joinedAt' | 'lastVisitAt'
>;

export interface ExportedEntry {
  entry: ActivityEntry;
  member: Pick<Member, 'memberNo' | 'displayName'> | null;
  cashier: string | null;
}

export interface ExportPage<Row> {
  rows: Row[];
  /** How many rows the export has in all. Only its first page counts them. */
  total: number | null;
  next: PageCursor | null;
}
