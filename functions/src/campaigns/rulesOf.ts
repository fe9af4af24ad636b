import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import { couponKind } from '../coupons/couponKind';
import { pipKind } from '../pips/pipKind';
import { stampCardKind } from '../stamps/stampCardKind';
import type { KindRules } from './kindRules';

// Looked up on each call, because the kinds import the life cycle in their turn.
export const rulesOf = (kind: CampaignKind): KindRules<CampaignKind> =>
  ({ pip: pipKind, coupon: couponKind, stampCard: stampCardKind })[kind];
