import type { CouponInstance } from '@pipfold/domain/coupons/model';
import { noticeText } from '../locales/en';

export const expiryNotice = (copy: CouponInstance) =>
  ({
    // The end is part of the key, so an extended coupon gets a reminder of its own.
    key: `${copy.couponId}_ends_${copy.validTo}`,
    ref: { kind: 'expiring', id: copy.id },
    ...noticeText.expiring(copy.title, copy.validTo - 1, copy.timeZone),
  }) as const;

export const withdrawalNotice = (copy: CouponInstance) =>
  ({
    key: `${copy.couponId}_withdrawn`,
    ref: { kind: 'withdrawn', id: copy.id },
    ...noticeText.withdrawn(copy.title),
  }) as const;
