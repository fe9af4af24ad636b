import { CAMPAIGN_LIMITS, type Campaign } from '@pipfold/domain/campaigns/model';
import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import { nextChangeOf } from '@pipfold/domain/campaigns/status';
import { isRefusal, refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import { isEqual } from 'es-toolkit';
import type { ChannelCall, Handler } from '../core/handler';
import { spend, type RateLimit } from '../core/rateLimit';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { asDraft } from './drafts';
import { requireOwn } from './ownCampaign';
import { discard, freeze } from './recipients';
import { assess } from './review';
import { rulesOf } from './rulesOf';
import { startSend } from './sendJob';

const PUBLISHES: RateLimit = { name: 'publish', times: CAMPAIGN_LIMITS.publishesPerDay, per: DAY };

/** True for a retry or a second tap, where this very draft is out already. */
async function isRepeat(call: ChannelCall, work: Work, { campaignId, draft }: CampaignWithDraft) {
  const stored = await work.get(work.db.campaigns.doc(campaignId));
  if (!stored) return false;
  if (requireOwn(call, stored).status === 'draft') return stored.send ? refuse('busy') : false;
  return isEqual(stored.draft, draft) || refuse('notDraft');
}

export const publish: Handler<'campaigns.publish'> = async (call, input) => {
  const { campaignId: id, channelId, kind, draft } = input;
  const admitted = await transact(call, async (work) => {
    if (await isRepeat(call, work, input)) return false;
    await spend(work, PUBLISHES, channelId);
    return true;
  });
  if (!admitted) return;

  const { plan, review, userIds } = await assess(call, input, 'publish');
  const { heldBackCount, ...decided } = review;
  const { status, visibility } = review;
  const { title } = plan;
  const send = userIds && (await freeze(call, channelId, userIds, heldBackCount));
  // Grants are given at once, so that they are in place the moment their campaign starts.
  const sendsNow = status === 'live' || !('announce' in rulesOf(kind));
  const dropFrozen = async () => send && discard(call, send.id);

  const published = await transact(call, async (work) => {
    if (await isRepeat(call, work, input)) return false;
    const campaign: Campaign = {
      ...asDraft({ id, channelId, kind, draft }, work.now),
      ...decided,
      title,
      changesAt: nextChangeOf(review),
      send: send && sendsNow ? startSend(work, id, send) : send,
    };
    work.set(work.db.campaigns.doc(id), campaign);
    await plan.create(work, { id, channelId, title, visibility, status });
    return true;
  }).catch(async (error: unknown) => {
    // After any other error the commit may have gone through, and then it needs its pages.
    if (isRefusal(error)) await dropFrozen();
    throw error;
  });
  if (!published) await dropFrozen();
};
