import type {
  Campaign,
  CampaignContent,
  CampaignKind,
  Drafts,
} from '@pipfold/domain/campaigns/model';
import type { Outcome } from '@pipfold/domain/campaigns/reach';
import type { Instant } from '@pipfold/domain/time';
import type { ChannelCall } from '../core/handler';
import type { Work } from '../core/work';

type Step = void | Promise<void>;

/** What publishing a draft would do. */
export interface Plan {
  title: string;
  isPublic?: boolean;
  window: { startsAt: Instant; endsAt: Instant | null };
  /** Checks the members of the audience, and returns those to keep. */
  narrow?(userIds: string[]): Promise<string[]>;
  /** How many of the recipients to keep back, at random. */
  holdBack?(recipientCount: number): number;
  /** Writes the content that customers read, in the commit that publishes. */
  create(work: Work, content: CampaignContent & { status: 'scheduled' | 'live' }): Step;
}

/** How one kind of campaign takes part in the life cycle that all kinds share. */
export interface KindRules<Kind extends CampaignKind> {
  /** Checks a draft strictly, for the review step and for Publish. It writes nothing. */
  plan(call: ChannelCall, draft: Drafts[Kind]): Plan | Promise<Plan>;
  setStatus(work: Work, campaign: Campaign<Kind>, status: 'live' | 'ended'): Step;
  /** `endsAt` is the end of a day in `timeZone`, which may have changed since Publish. */
  extend?(work: Work, campaign: Campaign<Kind>, endsAt: Instant, timeZone: string): Step;
  /** Undoes `create` for a scheduled campaign that goes back to draft. */
  remove?(work: Work, campaign: Campaign<Kind>): Step;
  /** Tells a page of recipients when it goes live. Without it they get a grant and no notice. */
  announce?(work: Work, campaign: Campaign<Kind>, userIds: string[]): Promise<Outcome[]>;
}
