import { inboxCountOf } from '@pipfold/domain/campaigns/reach';
import { trialEndOf, type TrialGroup } from '@pipfold/domain/pips/lift';
import type { Instant } from '@pipfold/domain/time';
import { partition } from 'es-toolkit';
import { readCampaign } from '../campaigns/readCampaign';
import { pagesOf } from '../campaigns/recipients';
import type { RecipientPage } from '../campaigns/records';
import { readAll } from '../core/database';
import type { ChannelCall, Handler } from '../core/handler';

async function visitorsBetween({ db, channel }: ChannelCall, from: Instant, until: Instant) {
  const visits = await readAll(
    db.activity
      .where('channelId', '==', channel.id)
      .where('kind', '==', 'visited')
      .where('at', '>=', from)
      .where('at', '<', until)
      .orderBy('at', 'desc'),
  );
  return new Set(visits.filter(({ undone }) => !undone).map(({ userId }) => userId));
}

function groupOf(pages: RecipientPage[], visitors: Set<string | null>): TrialGroup {
  const userIds = pages.flatMap((page) => page.userIds);
  return { size: userIds.length, visited: userIds.filter((id) => visitors.has(id)).length };
}

/** Compares the groups as they were drawn. Dropping those who have left since would bias them. */
export const readTrial: Handler<'pips.trial'> = async (call, { campaignId }) => {
  const { send, trial: final } = await readCampaign(call, campaignId);
  if (final) return final;
  if (!send?.startedAt || !send.reach.heldBack || inboxCountOf(send.reach) === 0) return null;

  const endsAt = trialEndOf(send.startedAt);
  const [pages, visitors] = await Promise.all([
    readAll(pagesOf(call, send.id)),
    visitorsBetween(call, send.startedAt, endsAt),
  ]);
  const [heldBack, sent] = partition(pages, ({ state }) => state === 'heldBack');
  const trial = { sent: groupOf(sent, visitors), heldBack: groupOf(heldBack, visitors) };

  if (endsAt <= call.now) await call.db.campaigns.doc(campaignId).update({ trial });
  return trial;
};
