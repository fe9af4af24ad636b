import type { Send } from '@pipfold/domain/campaigns/model';
import { sumOf, REACH_TERMS } from '@pipfold/domain/campaigns/reach';
import { countBy, identity, range } from 'es-toolkit';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { startJob, type Job, type JobStep } from '../core/jobs';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { addToReach } from './addToReach';
import { grant } from './grants';
import { pageRef } from './recipients';
import { rulesOf } from './rulesOf';

interface Params {
  campaignId: string;
  sendId: string;
  pages: number;
}

const PAGES_PER_STEP = 20;
const PAGES_AT_ONCE = 4;

/** A page's deliveries, counts and done mark are one commit, which makes a repeat harmless. */
async function sendPage(context: Context, { campaignId, sendId }: Params, index: number) {
  // Read for each page, so that an early end stops the send, but outside the commit's locks.
  const campaign = (await context.db.campaigns.doc(campaignId).get()).data();
  if (campaign?.send?.id !== sendId) return;
  const rules = rulesOf(campaign.kind);

  await transact(context, async (work) => {
    const ref = pageRef(work, sendId, index);
    const page = await work.get(ref);
    if (page?.state !== 'waiting') return;

    work.update(ref, { state: 'done' });
    if (!rules.announce) return grant(work, campaign, sendId, page.userIds);
    const outcomes = await rules.announce(work, campaign, page.userIds);
    addToReach(work, campaignId, countBy(outcomes, identity));
  });
}

const sendPages: JobStep<Params> = async (context, params, cursor) => {
  const first = Number(cursor);
  const end = Math.min(first + PAGES_PER_STEP, params.pages);
  await pMap(range(first, end), (index) => sendPage(context, params, index), {
    concurrency: PAGES_AT_ONCE,
    stopOnError: false,
  });
  return end < params.pages ? String(end) : null;
};

const finish: JobStep<Params> = (context, { campaignId, sendId }) =>
  transact(context, async (work) => {
    const ref = work.db.campaigns.doc(campaignId);
    const campaign = await work.get(ref);
    if (campaign?.send?.id !== sendId) return;

    work.update(ref, { send: { ...campaign.send, state: 'done' } });
    if (!rulesOf(campaign.kind).announce) return;
    // Recipients whom no page has counted deleted their accounts before their page was sent.
    const left = (campaign.recipientCount ?? 0) - sumOf(campaign.send.reach, ...REACH_TERMS);
    if (left > 0) addToReach(work, campaignId, { left });
  });

export const sendJob: Job<Params> = { kind: 'send', steps: [sendPages, finish] };

/** Queues the walk over a send's pages in this commit, and returns the send to store. */
export function startSend(work: Work, campaignId: string, send: Send): Send {
  startJob(work, sendJob, { campaignId, sendId: send.id, pages: send.pages });
  return { ...send, state: 'sending', startedAt: work.now };
}
