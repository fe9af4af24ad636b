import type { Coupon, Validity } from '@pipfold/domain/coupons/model';
import { t } from 'i18next';
import { formatDate } from './dates';

/** The last day on which a coupon works, on the channel's calendar. */
export const formatLastDay = ({ validTo, timeZone }: Validity) => formatDate(validTo - 1, timeZone);

/** How long a coupon would last if it were collected now. */
export const validityText = (coupon: Coupon) =>
  coupon.automation
    ? t('coupons.ticket.lasts', { count: coupon.automation.lastsDays })
    : t('coupons.ticket.until', { date: formatLastDay(coupon) });
