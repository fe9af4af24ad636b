import type { Campaign, CampaignContent } from '@pipfold/domain/campaigns/model';
import { heldId } from '@pipfold/domain/ids';
import type { Work } from '../core/work';

export function grant(work: Work, campaign: Campaign, sendId: string, userIds: string[]) {
  const { id: campaignId, channelId, kind } = campaign;
  const shared = { campaignId, channelId, kind, sendId, grantedAt: work.now };
  for (const userId of userIds) {
    const id = heldId(userId, campaignId);
    work.set(work.db.grants.doc(id), { ...shared, id, userId });
  }
}

/** Whether a coupon or stamp card is meant for this member. It checks the grant, never the filter. */
export async function isOfferedTo(
  work: Work,
  { id, visibility }: Pick<CampaignContent, 'id' | 'visibility'>,
  userId: string,
) {
  return visibility !== 'granted' || !!(await work.get(work.db.grants.doc(heldId(userId, id))));
}
