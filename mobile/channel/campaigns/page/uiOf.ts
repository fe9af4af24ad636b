import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import { couponUi } from '../coupons/couponUi';
import type { KindUi } from '../kindUi';
import { pipUi } from '../pips/pipUi';
import { stampCardUi } from '../stamps/stampCardUi';

const UIS: { [Kind in CampaignKind]: KindUi<Kind> } = {
  pip: pipUi,
  coupon: couponUi,
  stampCard: stampCardUi,
};

export const uiOf = <Kind extends CampaignKind>(kind: Kind): KindUi<Kind> => UIS[kind];
