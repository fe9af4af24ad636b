import { randomUUID } from 'node:crypto';
import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import type { ChannelForm } from '@pipfold/domain/channels/operations';
import { blankCoupon, type CouponDraft } from '@pipfold/domain/coupons/draft';
import { blankPip, type PipDraft } from '@pipfold/domain/pips/draft';
import { refuse } from '@pipfold/domain/refusals';
import { BLANK_STAMP_CARD, type StampCardDraft } from '@pipfold/domain/stamps/draft';
import type { Instant } from '@pipfold/domain/time';
import { drawLogo, drawPicture, type Motif, type Palette, type Scene } from './art/draw';
import { TIME_ZONE, type Stage } from './stage';

export type ShopProfile = Omit<ChannelForm, 'timeZone' | 'currency'> & {
  palette: Palette;
  logo: Motif;
};
export type PipPlan = Partial<PipDraft> & { title: string; scene: Scene };

const LOYALTY = { pointsPerVisit: 10, silverAt: 80, goldAt: 350 };

/** Creates a channel with its logo, and gives the owner's ways to publish in it. */
export async function openShop(
  stage: Stage,
  ownerId: string,
  profile: ShopProfile,
  openedAt: Instant,
) {
  const { palette, logo, area, ...rest } = profile;
  const form = {
    ...rest,
    area: `${area}, New York, United States`,
    timeZone: TIME_ZONE,
    currency: 'USD',
  };
  const { channelId } = await stage.call(openedAt, ownerId, 'channels.create', form);
  const logoUrl = await stage.hang(drawLogo(palette, logo));
  await stage.call(openedAt, ownerId, 'channels.update', { ...form, channelId, logoUrl });
  await stage.call(openedAt, ownerId, 'counter.saveLoyalty', { channelId, loyalty: LOYALTY });
  const channel = (await stage.db.channels.doc(channelId).get()).data() ?? refuse('notFound');

  const newKey = () => ({ channelId, campaignId: randomUUID() });

  async function publish(at: Instant, campaign: CampaignWithDraft) {
    await stage.call(at, ownerId, 'campaigns.publish', campaign);
    await stage.serverAt(at).resumeJobs();
    return campaign.campaignId;
  }

  async function pipOf(at: Instant, { scene, ...fields }: PipPlan): Promise<CampaignWithDraft> {
    const imageUrl = await stage.hang(drawPicture(palette, scene, fields.title.length));
    return { ...newKey(), kind: 'pip', draft: { ...blankPip(channel, at), ...fields, imageUrl } };
  }

  return {
    channel,
    publishStampCard: (at: Instant, fields: Partial<StampCardDraft>) =>
      publish(at, { ...newKey(), kind: 'stampCard', draft: { ...BLANK_STAMP_CARD, ...fields } }),
    publishCoupon: (at: Instant, fields: Partial<CouponDraft>) =>
      publish(at, {
        ...newKey(),
        kind: 'coupon',
        draft: { ...blankCoupon(channel, at), ...fields },
      }),
    publishPip: async (at: Instant, plan: PipPlan) => publish(at, await pipOf(at, plan)),
    draftPip: async (at: Instant, plan: PipPlan) =>
      stage.call(at, ownerId, 'campaigns.saveDraft', await pipOf(at, plan)),
  };
}
