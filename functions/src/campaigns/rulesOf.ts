import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import { couponKind } from '../coupons/couponKind';
import { pipKind } from '../pips/pipKind';
import { stampCardKind } from '../stamps/stampCardKind';
import type { KindRules } from './kindRules';

const KINDS = { pip: pipKind, coupon: couponKind, stampCard: stampCardKind };

export const rulesOf = (kind: CampaignKind): KindRules<CampaignKind> => KINDS[kind];
