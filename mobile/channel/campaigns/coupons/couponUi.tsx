import { blankCoupon, finishedCoupon } from '@pipfold/domain/coupons/draft';
import { t } from 'i18next';
import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import { formatNumber } from '@/lib/format/numbers';
import type { KindUi } from '../kindUi';
import { AnnounceCoupon } from './AnnounceCoupon';
import { AudienceStep } from './AudienceStep';
import { CouponPreview } from './CouponPreview';
import { CouponStock } from './CouponStock';
import { LimitsStep } from './LimitsStep';
import { OfferStep } from './OfferStep';
import { WithdrawCoupon } from './WithdrawCoupon';

export const couponUi: KindUi<'coupon'> = {
  kind: 'coupon',
  blank: blankCoupon,
  schema: finishedCoupon,
  steps: () => [
    {
      title: t('coupons.editor.steps.offer'),
      fields: ['percent', 'amount', 'freeItem', 'title', 'terms'],
      Fields: OfferStep,
    },
    {
      title: t('coupons.editor.steps.limits'),
      fields: ['startDay', 'endDay', 'totalQty', 'perMemberLimit'],
      Fields: LimitsStep,
    },
    { title: t('coupons.editor.steps.audience'), fields: ['audience'], Fields: AudienceStep },
  ],
  Preview: CouponPreview,
  facts: ({ totalQty, perMemberLimit }) => [
    {
      icon: Layers,
      label: t('coupons.editor.totalQty'),
      value: totalQty === null ? t('coupons.editor.unlimited') : formatNumber(totalQty),
    },
    { icon: UserRound, label: t('coupons.editor.perMember'), value: formatNumber(perMemberLimit) },
  ],
  Extras: ({ campaign }) => (
    <>
      <AnnounceCoupon campaign={campaign} />
      <CouponStock campaign={campaign} />
    </>
  ),
  ManageExtras: WithdrawCoupon,
};
