import type { Campaign } from '@pipfold/domain/campaigns/model';
import { nextChangeOf, statusAt } from '@pipfold/domain/campaigns/status';
import type { Context } from '../core/context';
import { eachDue, type Sweep } from '../core/sweep';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { rulesOf } from './rulesOf';
import { startSend } from './sendJob';

async function moveTo(work: Work, campaign: Campaign, status: 'live' | 'ended') {
  const { id, send, endsAt } = campaign;
  const changes: Partial<Campaign> = {
    status,
    changesAt: nextChangeOf({ ...campaign, status }),
    endedAt: status === 'ended' ? Math.min(work.now, endsAt ?? work.now) : null,
    // A pip that missed its whole window is walked too: everyone is then counted as skipped.
    ...(send?.state === 'waiting' && { send: startSend(work, id, send) }),
  };
  work.update(work.db.campaigns.doc(id), changes);
  await rulesOf(campaign.kind).setStatus(work, { ...campaign, ...changes }, status);
}

/** Ends a published campaign in this commit, unless it has ended already. */
export async function endCampaign(work: Work, campaignId: string) {
  const campaign = await work.get(work.db.campaigns.doc(campaignId));
  if (campaign?.status === 'live' || campaign?.status === 'scheduled') {
    await moveTo(work, campaign, 'ended');
  }
}

/** Brings the stored status in line with the dates. */
export const catchUp = (context: Context, campaignId: string) =>
  transact(context, async (work) => {
    const campaign = await work.get(work.db.campaigns.doc(campaignId));
    if (!campaign) return;
    const status = statusAt(campaign, work.now);
    if (status === campaign.status) return;
    await moveTo(work, campaign, status === 'ended' ? 'ended' : 'live');
  });

export const moveDueStatuses: Sweep = (context) =>
  eachDue(context.db.campaigns.where('changesAt', '<=', context.now), ({ id }) =>
    catchUp(context, id),
  );
