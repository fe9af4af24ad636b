import type { CouponInstance } from '@pipfold/domain/coupons/model';

const lastDayOf = ({ validTo, timeZone }: CouponInstance) =>
  new Intl.DateTimeFormat('en', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone,
  }).format(validTo - 1);

export const expiryNotice = (copy: CouponInstance) =>
  ({
    // The end is part of the key, so an extended coupon gets a reminder of its own.
    key: `${copy.couponId}_ends_${copy.validTo}`,
    ref: { kind: 'expiring', id: copy.id },
    title: `${copy.title} expires soon`,
    body: `Use your coupon by the end of ${lastDayOf(copy)}.`,
  }) as const;

export const withdrawalNotice = (copy: CouponInstance) =>
  ({
    key: `${copy.couponId}_withdrawn`,
    ref: { kind: 'withdrawn', id: copy.id },
    title: `${copy.title} was withdrawn`,
    body: 'Sorry, this coupon can no longer be used.',
  }) as const;
