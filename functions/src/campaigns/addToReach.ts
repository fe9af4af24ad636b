import type { Reach } from '@pipfold/domain/campaigns/reach';
import { FieldValue } from 'firebase-admin/firestore';
import type { Work } from '../core/work';

/** Adds without reading the campaign, so that the pages of a send do not wait for one another. */
export function addToReach(work: Work, campaignId: string, reach: Reach) {
  const increments = Object.entries(reach).map(
    ([outcome, count]) => [`send.reach.${outcome}`, FieldValue.increment(count)] as const,
  );
  if (increments.length === 0) return;
  work.update(work.db.campaigns.doc(campaignId), Object.fromEntries(increments));
}
