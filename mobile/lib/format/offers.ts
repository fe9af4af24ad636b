import type { Offer } from '@pipfold/domain/coupons/model';
import { t } from 'i18next';
import { formatMoney, formatPercent } from './numbers';

/** What an offer is worth: "20%", "$5.00" or the item's name. */
export function formatOfferValue(offer: Offer) {
  if (offer.kind === 'percent') return formatPercent(offer.value / 100);
  return offer.kind === 'amount' ? formatMoney(offer.value, offer.currency) : offer.item;
}

/** "20% off", "$5.00 off" or "Free flat white". */
export const formatOffer = (offer: Offer) =>
  t(`coupons.offer.${offer.kind}`, { value: formatOfferValue(offer) });
