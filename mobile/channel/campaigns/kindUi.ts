import type { CampaignKind, Drafts, PublishedCampaign } from '@pipfold/domain/campaigns/model';
import type { Channel } from '@pipfold/domain/channels/model';
import type { Instant } from '@pipfold/domain/time';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { Action } from '@/components/ui/action';
import type { EditorParams } from './hrefs';

export type DraftForm<Kind extends CampaignKind> = UseFormReturn<Drafts[Kind], unknown, unknown>;

export type StepProps<Kind extends CampaignKind> = { form: DraftForm<Kind> };

export interface Step<Kind extends CampaignKind> {
  title: string;
  /** Checked before the editor moves on. */
  fields: FieldPath<Drafts[Kind]>[];
  Fields: ComponentType<StepProps<Kind>>;
}

export interface Fact {
  icon: LucideIcon;
  label: string;
  value: string;
}

/** What one kind of campaign brings to the editor and the page that all kinds share. */
export interface KindUi<Kind extends CampaignKind> {
  kind: Kind;
  blank(channel: Channel, now: Instant, params: EditorParams): Drafts[Kind];
  /** Passes only a draft that is fit to publish. */
  schema(channel: Channel): z.ZodType<unknown, Drafts[Kind]>;
  /** The steps before Review. */
  steps(): Step<Kind>[];
  /** Has to survive a half-typed draft. */
  Preview: ComponentType<{ draft: Drafts[Kind]; publishedId?: string }>;
  /** What to say of a finished draft, beside its audience and dates. */
  facts(draft: Drafts[Kind], channel: Channel): Fact[];
  /** A one-tap way out of a refusal at Review. */
  fixFor?(error: unknown, form: DraftForm<Kind>): Action | undefined;
  ReviewExtras?: ComponentType<{ campaignId: string; draft: Drafts[Kind] }>;
  /** More for the page of a published campaign. */
  Extras?: ComponentType<{ campaign: PublishedCampaign<Kind> }>;
  /** Comes last on that page, for what is rare or drastic. */
  ManageExtras?: ComponentType<{ campaign: PublishedCampaign<Kind> }>;
}
