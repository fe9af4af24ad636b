import type { AutomationForm } from '@pipfold/domain/automations/form';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TypedTicket } from '../coupons/TypedTicket';

/** The coupon of the automatic pip that is being edited, if it has one. */
export function GiftTicket() {
  const { t } = useTranslation();
  const coupon = useWatch<AutomationForm, 'coupon'>({ name: 'coupon' });
  if (!coupon) return null;
  return (
    <TypedTicket typed={coupon} note={t('coupons.ticket.lasts', { count: coupon.lastsDays })} />
  );
}
