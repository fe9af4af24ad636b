import {
  hasCounts,
  timelineOf,
  unfinishedCards,
  type Subject,
} from '@pipfold/domain/reports/figures';
import { CAMPAIGN_SCOPES } from '@pipfold/domain/reports/model';
import { totalsIn } from '@pipfold/domain/reports/months';
import { addDays, dayOf } from '@pipfold/domain/time';
import { readCampaign } from '../campaigns/readCampaign';
import type { Handler } from '../core/handler';
import { atOneMoment, readLedger } from './readLedger';

// Days were counted in the zone that the channel had at the time, which may have changed since.
const ZONE_SLACK_DAYS = 2;

/** One campaign's whole life: the days it ran, and any later ones on which its holders came in. */
export const campaignReport: Handler<'reports.campaign'> = async (call, { campaignId }) => {
  const { db, channel, now } = call;
  const campaign = await readCampaign(call, campaignId);

  const dayAt = (instant: number | null) => dayOf(Math.min(instant ?? now, now), channel.timeZone);
  const ran = { from: dayAt(campaign.startsAt), to: dayAt(campaign.endedAt ?? campaign.endsAt) };
  const [ledger, cardSnapshot] = await Promise.all([
    atOneMoment(call, (moment) => readLedger(moment, 'open', addDays(ran.from, -ZONE_SLACK_DAYS))),
    campaign.kind === 'stampCard' ? db.stampCards.doc(campaignId).get() : undefined,
  ]);

  const subject: Subject = (totals) => totals[CAMPAIGN_SCOPES[campaign.kind]]?.[campaignId];
  const counted = Object.entries(ledger).filter(([, totals]) => hasCounts(subject(totals)));
  const days = [ran.from, ran.to, ...counted.map(([day]) => day)].sort();
  const range = { from: days[0] ?? ran.from, to: days.at(-1) ?? ran.to };

  const card = cardSnapshot?.data();
  return {
    ...timelineOf(ledger, range, subject),
    unfinished: card ? unfinishedCards(totalsIn(ledger, range), card) : [],
  };
};
