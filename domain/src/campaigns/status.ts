import type { Instant } from '../time';
import type { Campaign, CampaignStatus } from './model';

type Timeline = Pick<Campaign, 'status' | 'startsAt' | 'endsAt'>;

const hasPassed = (instant: Instant | null, now: Instant) => instant !== null && instant <= now;

/** The status that the dates give. The stored one can lag behind it until the next sweep. */
export function statusAt({ status, startsAt, endsAt }: Timeline, now: Instant): CampaignStatus {
  if (status === 'draft' || status === 'ended') return status;
  if (hasPassed(endsAt, now)) return 'ended';
  return hasPassed(startsAt, now) ? 'live' : status;
}

/** When the stored status will be out of date, if ever. */
export function nextChangeOf({ status, startsAt, endsAt }: Timeline): Instant | null {
  if (status === 'scheduled') return startsAt;
  return status === 'live' ? endsAt : null;
}

/** A coupon that sold out or was ended early can still be extended, for those who hold a copy. */
export function canExtend(campaign: Timeline & Pick<Campaign, 'kind'>, now: Instant) {
  if (campaign.endsAt === null || campaign.endsAt <= now) return false;
  const status = statusAt(campaign, now);
  return status === 'live' || (status === 'ended' && campaign.kind === 'coupon');
}
