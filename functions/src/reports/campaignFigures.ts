import type { Counts, Metric, Totals } from '@pipfold/domain/activity/model';
import { AUTOMATION_KINDS, isAutomationKind } from '@pipfold/domain/automations/model';
import type { CampaignContent } from '@pipfold/domain/campaigns/model';
import { countOf, hasCounts, unfinishedCards } from '@pipfold/domain/reports/figures';
import type { Report } from '@pipfold/domain/reports/model';
import { compact, orderBy, pick } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { readEach } from '../core/database';

type Figures = Pick<Report, 'coupons' | 'stampCards' | 'pips' | 'automations'>;

/** Names the campaigns that count in `totals`, best first. No other campaign is read. */
export async function campaignFigures({ db }: Context, totals: Totals): Promise<Figures> {
  async function ranked<Content extends CampaignContent>(
    contents: CollectionReference<Content>,
    countsById: Record<string, Counts> = {},
    metric: Metric,
  ) {
    const refs = Object.keys(countsById)
      .filter((id) => !isAutomationKind(id) && hasCounts(countsById[id]))
      .map((id) => contents.doc(id));
    const rows = compact(await readEach(refs)).map((content) => ({
      ...content,
      counts: countsById[content.id] ?? {},
    }));
    return orderBy(rows, [(row) => countOf(row.counts, metric), 'title', 'id'], ['desc', 'asc']);
  }

  const [coupons, stampCards, pips] = await Promise.all([
    ranked(db.coupons, totals.coupons, 'redemptions'),
    ranked(db.stampCards, totals.stampCards, 'cardsStarted'),
    ranked(db.pips, totals.pips, 'views'),
  ]);

  return {
    coupons: coupons.map((coupon) => pick(coupon, ['id', 'title', 'counts'])),
    pips: pips.map((pip) => pick(pip, ['id', 'title', 'counts', 'publishAt'])),
    stampCards: stampCards.map((card) => ({
      ...pick(card, ['id', 'title', 'counts']),
      unfinished: unfinishedCards(totals, card),
    })),
    automations: AUTOMATION_KINDS.map((kind) => ({
      kind,
      pip: totals.pips?.[kind] ?? {},
      coupon: totals.coupons?.[kind] ?? {},
    })).filter(({ pip, coupon }) => hasCounts(pip) || hasCounts(coupon)),
  };
}
