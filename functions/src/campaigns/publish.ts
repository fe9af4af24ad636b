import { CAMPAIGN_LIMITS, type Campaign } from '@pipfold/domain/campaigns/model';
import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import { nextChangeOf } from '@pipfold/domain/campaigns/status';
import { refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import { isEqual } from 'es-toolkit';
import type { ChannelCall, Handler } from '../core/handler';
import { LONGEST_REQUEST, scheduleJob } from '../core/jobs';
import { randomId } from '../core/random';
import { spend, type RateLimit } from '../core/rateLimit';
import { requireOwn } from '../core/requireOwn';
import { transact, transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { discardSendJob } from './discardSendJob';
import { asDraft } from './drafts';
import { freeze } from './recipients';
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

/** Freezes the recipients, with a job that removes them again unless Publish commits and cancels it. */
async function prepareSend(
  call: ChannelCall,
  campaignId: string,
  userIds: string[],
  heldBackCount: number,
) {
  const sendId = randomId();
  const cleanUp = await transactWithoutLocks(call, (work) =>
    scheduleJob(work, discardSendJob, { campaignId, sendId }, LONGEST_REQUEST),
  );
  const send = await freeze(call, { sendId, channelId: call.channel.id }, userIds, heldBackCount);
  return { send, cleanUp };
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
  const prepared = userIds && (await prepareSend(call, id, userIds, heldBackCount));
  // Grants are given at once, so that they are in place the moment their campaign starts.
  const sendsNow = status === 'live' || !('announce' in rulesOf(kind));

  await transact(call, async (work) => {
    if (await isRepeat(call, work, input)) return;
    if (prepared) work.delete(prepared.cleanUp);
    const campaign: Campaign = {
      ...asDraft({ id, channelId, kind, draft }, work.now),
      ...decided,
      title,
      changesAt: nextChangeOf(review),
      send: prepared && (sendsNow ? startSend(work, id, prepared.send) : prepared.send),
    };
    work.set(work.db.campaigns.doc(id), campaign);
    await plan.create(work, { id, channelId, title, visibility, status });
  });
};
