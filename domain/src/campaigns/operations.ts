import { z } from 'zod';
import { couponDraft } from '../coupons/draft';
import { day } from '../fields';
import { operation } from '../operation';
import { pipDraft } from '../pips/draft';
import { stampCardDraft } from '../stamps/draft';
import type { Instant } from '../time';
import { campaignKey } from './draft';
import type { Visibility } from './model';

const campaignWithDraft = z.discriminatedUnion('kind', [
  campaignKey.extend({ kind: z.literal('pip'), draft: pipDraft }),
  campaignKey.extend({ kind: z.literal('coupon'), draft: couponDraft }),
  campaignKey.extend({ kind: z.literal('stampCard'), draft: stampCardDraft }),
]);

export type CampaignWithDraft = z.infer<typeof campaignWithDraft>;

/** What Publish would do now. */
export interface Review {
  status: 'scheduled' | 'live';
  visibility: Visibility;
  recipientCount: number;
  heldBackCount: number;
  startsAt: Instant;
  endsAt: Instant | null;
}

export const campaignOperations = {
  'campaigns.saveDraft': operation('owner', campaignWithDraft),
  'campaigns.deleteDraft': operation('owner', campaignKey),
  'campaigns.duplicate': operation('owner', campaignKey.extend({ copyId: z.uuid() })),
  'campaigns.review': operation('owner', campaignWithDraft).returning<Review>(),
  /** Takes the draft itself, so that what was reviewed is what goes out. */
  'campaigns.publish': operation('owner', campaignWithDraft),
  'campaigns.unschedule': operation('owner', campaignKey),
  'campaigns.extend': operation('owner', campaignKey.extend({ endDay: day })),
  'campaigns.end': operation('owner', campaignKey),
};
