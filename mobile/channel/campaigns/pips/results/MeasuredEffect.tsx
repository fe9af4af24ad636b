import { TRIAL, trialEndOf } from '@pipfold/domain/pips/lift';
import type { Instant } from '@pipfold/domain/time';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useNow } from '@/lib/data/useNow';
import { formatShortDate } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import { TrialPanel } from './TrialPanel';

type Props = { campaignId: string; sentAt: Instant };

/** Whether a measured pip brought people in. */
export function MeasuredEffect({ campaignId, sentAt }: Props) {
  const { t } = useTranslation();
  const { id: channelId, timeZone } = useOffice().channel;
  const query = useOperationQuery('pips.trial', { channelId, campaignId });
  const endsAt = trialEndOf(sentAt);
  const hint =
    useNow() < endsAt
      ? t('pips.effect.running', { date: formatShortDate(endsAt, timeZone) })
      : t('pips.effect.final', { days: TRIAL.days });

  return (
    <Section title={t('pips.effect.title')} hint={hint}>
      <QueryView query={query} skeleton={<Skeleton className="h-56" />}>
        {(trial) => <TrialPanel trial={trial} />}
      </QueryView>
    </Section>
  );
}
