import type { ChannelCall } from '../core/handler';
import { requireOwn } from '../core/requireOwn';

export const readCampaign = async (call: ChannelCall, campaignId: string) =>
  requireOwn(call, (await call.db.campaigns.doc(campaignId).get()).data());
