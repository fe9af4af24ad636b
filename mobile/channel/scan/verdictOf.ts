import { isRefusal, type Refusal } from '@pipfold/domain/refusals';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { errorText } from '@/lib/api/errorText';
import { formatDateTime, formatTime } from '@/lib/format/dates';
import { MINUTE } from '@pipfold/domain/time';
import type { Done, Outcome } from './till';

interface Wording {
  tone: 'success' | 'danger' | 'warning' | 'info';
  title: string;
  detail?: string;
  retry?: () => void;
}

function adviceOn({ code, values }: Refusal, timeZone: string) {
  if (code === 'codeExpired' || code === 'codeUnknown') return t(`scan.refused.${code}`);
  if (typeof values.usedAt === 'number') {
    return t('scan.refused.usedAt', { when: formatDateTime(values.usedAt, timeZone) });
  }
  if (typeof values.nextAt === 'number') {
    const wholeMinute = Math.ceil(values.nextAt / MINUTE) * MINUTE;
    return t('scan.refused.nextAt', { time: formatTime(wholeMinute, timeZone) });
  }
  return undefined;
}

function success(done: Done): Wording {
  const { pointsEarned, promoted, tier } = done.served;
  const run = done.kind === 'stamped' ? done.served.run : null;
  return {
    tone: 'success',
    title: t(`scan.done.${run?.state === 'complete' ? 'completed' : done.kind}`),
    detail: compact([
      done.kind === 'rewarded' && done.served.run.reward,
      pointsEarned > 0 && t('scan.done.earned', { count: pointsEarned }),
      promoted && t('scan.done.promoted', { tier: t(`common.tier.${tier}`) }),
    ]).join(' · '),
  };
}

/** An outcome in the few words that a cashier can read at arm's length. */
export function verdictOf(outcome: Outcome, timeZone: string): Wording {
  switch (outcome.kind) {
    case 'added':
      return { tone: 'success', title: t('scan.done.added') };
    case 'undone':
      return { tone: 'info', title: t(`scan.undo.${outcome.action.kind}.done`) };
    case 'foreign':
      return {
        tone: 'warning',
        title: t('scan.refused.foreign'),
        detail: t('scan.refused.foreignHint'),
      };
    case 'failed': {
      const { error, retry } = outcome;
      return isRefusal(error) && error.code !== 'busy'
        ? { tone: 'danger', title: errorText(error), detail: adviceOn(error, timeZone) }
        : { tone: 'warning', title: errorText(error), retry };
    }
    default:
      return success(outcome);
  }
}
