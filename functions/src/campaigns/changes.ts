import type { Campaign } from '@pipfold/domain/campaigns/model';
import { canExtend, nextChangeOf, statusAt } from '@pipfold/domain/campaigns/status';
import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall, Handler } from '../core/handler';
import { startJob } from '../core/jobs';
import { once } from '../core/once';
import { requireOwn } from '../core/requireOwn';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { endOfDay } from '../core/zones';
import { discardSendJob } from './discardSendJob';
import { asDraft } from './drafts';
import { readCampaign } from './readCampaign';
import { rulesOf } from './rulesOf';
import { catchUp, endCampaign } from './status';

/** Changes a published campaign as it stands now, however late the sweep is. */
async function change(
  call: ChannelCall,
  campaignId: string,
  apply: (work: Work, campaign: Campaign) => Promise<void>,
) {
  const stored = await readCampaign(call, campaignId);
  if (statusAt(stored, call.now) !== stored.status) await catchUp(call, campaignId);
  await transact(
    call,
    once(call, async (work) =>
      apply(work, requireOwn(call, await work.get(work.db.campaigns.doc(campaignId)))),
    ),
  );
}

export const end: Handler<'campaigns.end'> = (call, { campaignId }) =>
  change(call, campaignId, async (work, campaign) => {
    if (campaign.status !== 'live') refuse('notLive');
    await endCampaign(work, campaignId);
  });

export const extend: Handler<'campaigns.extend'> = (call, { campaignId, endDay }) =>
  change(call, campaignId, async (work, campaign) => {
    if (!canExtend(campaign, work.now)) refuse('notLive');
    const { timeZone } = call.channel;
    const endsAt = endOfDay(endDay, timeZone);
    if (endsAt <= (campaign.endsAt ?? endsAt)) refuse('extendOnly');

    const changesAt = nextChangeOf({ ...campaign, endsAt });
    work.update(work.db.campaigns.doc(campaignId), { endsAt, changesAt, updatedAt: work.now });
    await rulesOf(campaign.kind).extend?.(work, campaign, endsAt, timeZone);
  });

async function requireUnattached(work: Work, campaignId: string) {
  const [pip] = await work.query(work.db.pips.where('couponId', '==', campaignId).limit(1));
  if (pip) refuse('couponAttached', { title: pip.title });
}

export const unschedule: Handler<'campaigns.unschedule'> = (call, { campaignId }) =>
  change(call, campaignId, async (work, campaign) => {
    if (campaign.status !== 'scheduled') refuse('notScheduled');
    await requireUnattached(work, campaignId);
    await rulesOf(campaign.kind).remove?.(work, campaign);

    const { send } = campaign;
    if (send) startJob(work, discardSendJob, { campaignId, sendId: send.id });
    work.set(work.db.campaigns.doc(campaignId), {
      ...asDraft(campaign, work.now),
      // If the send gave grants, the draft keeps it until they are deleted. Publish waits for that.
      send: send?.state === 'waiting' ? null : send,
    });
  });
