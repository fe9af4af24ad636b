import type { Campaign } from '@pipfold/domain/campaigns/model';
import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall } from '../core/handler';

/** Another channel's campaign is refused like one that does not exist. */
export const requireOwn = ({ channel }: ChannelCall, campaign: Campaign | undefined) =>
  campaign?.channelId === channel.id ? campaign : refuse('notFound');

export const readOwn = async (call: ChannelCall, campaignId: string) =>
  requireOwn(call, (await call.db.campaigns.doc(campaignId).get()).data());
