import type { RefusalCode } from '@pipfold/domain/refusals';
import { t } from 'i18next';
import type { Action } from '@/components/ui/action';
import type { DraftForm } from '../kindUi';

/** The smallest change to a pip after which all its readers could collect its coupon. */
export function couponFixFor(
  code: RefusalCode,
  { setValue }: DraftForm<'pip'>,
): Action | undefined {
  switch (code) {
    case 'couponNotPublic':
      return { label: t('pips.coupon.makePrivate'), onPress: () => setValue('isPublic', false) };
    case 'couponNotForAll':
    case 'couponOutOfReach':
      return {
        label: t('pips.coupon.leaveOut'),
        onPress: () => setValue('onlyCouponAudience', true),
      };
    case 'couponUnavailable':
      return { label: t('pips.coupon.detach'), onPress: () => setValue('couponId', null) };
    default:
      return undefined;
  }
}
