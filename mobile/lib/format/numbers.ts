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

export function formatMoney(minorUnits: number, currency: string) {
  const money = new Intl.NumberFormat(deviceLocale, { style: 'currency', currency });
  return money.format(minorUnits / 10 ** (money.resolvedOptions().maximumFractionDigits ?? 0));
}

export function formatDistance(kilometres: number) {
  const metres = Math.round(kilometres * 100) * 10;
  return metres < 1000
    ? t('common.distance.metres', { value: formatNumber(metres) })
    : t('common.distance.kilometres', { value: formatNumber(kilometres) });
}
