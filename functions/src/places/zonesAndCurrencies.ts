import type { Instant } from '@pipfold/domain/time';
import { uniq } from 'es-toolkit';
import { gazetteer } from './dataFiles';

const zoneName = (timeZone: string, now: Instant) =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts(now)
    .find(({ type }) => type === 'timeZoneName')?.value;

/** Every zone and currency that is in use somewhere, with its name. */
export function zonesAndCurrencies(now: Instant) {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const named = (field: 'timeZone' | 'currency', nameOf: (code: string) => string | undefined) =>
    uniq(gazetteer().regions.map((region) => region[field]))
      .sort()
      .map((code) => ({ code, name: nameOf(code) ?? code }));

  return {
    timeZone: named('timeZone', (code) => zoneName(code, now)),
    currency: named('currency', (code) => currencyNames.of(code)),
  };
}
