import { isRefusal } from '@pipfold/domain/refusals';
import { t } from 'i18next';
import { Unreachable } from './Unreachable';

/** The sentence to show for a failed operation or read. `offline` replaces the general wording. */
export function errorText(error: unknown, offline?: string): string {
  if (isRefusal(error)) return t(`refusals.${error.code}`, error.values);
  if (error instanceof Unreachable) return offline ?? t('refusals.unreachable');
  return t('refusals.unexpected');
}
