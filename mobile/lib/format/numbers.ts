import { decimalsOf } from '@pipfold/domain/money';
import { t } from 'i18next';
import { deviceLocale } from './locale';

const plain = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });
const percent = new Intl.NumberFormat(deviceLocale, { style: 'percent' });

export const formatNumber = (value: number) => plain.format(value);

// Hermes on iOS ignores `signDisplay`.
export const formatSigned = (value: number) => `${value > 0 ? '+' : ''}${formatNumber(value)}`;

/** A share of nothing is null, and shows as a dash. */
export const formatPercent = (ratio: number | null) =>
  ratio === null ? '–' : percent.format(ratio);

/** A whole amount drops its decimals, as a shop's sign would: "$5", but "$5.50". */
export function formatMoney(minorUnits: number, currency: string) {
  const decimals = decimalsOf(currency);
  const amount = minorUnits / 10 ** decimals;
  return amount.toLocaleString(deviceLocale, {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : decimals,
    maximumFractionDigits: decimals,
  });
}

export function formatDistance(kilometres: number) {
  const metres = Math.round(kilometres * 100) * 10;
  return metres < 1000
    ? t('common.distance.metres', { value: formatNumber(metres) })
    : t('common.distance.kilometres', { value: formatNumber(kilometres) });
}
