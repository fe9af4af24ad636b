import type { Day } from '@pipfold/domain/time';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { BlockPanels } from '../reports/BlockPanels';
import { Headlines } from '../reports/Headlines';
import { ReportSkeleton } from '../reports/ReportSkeleton';
import { describeToday, recentDays } from './describeToday';
import { useLiveLedger } from './queries';

type Props = { today: Day };

/** The day's figures, which move as the tills work. */
export function Today({ today }: Props) {
  const { t } = useTranslation();
  const { data: ledger, ...query } = useLiveLedger(recentDays(today).from);
  const data = useMemo(() => ledger && describeToday(ledger, today), [ledger, today]);

  return (
    <Section
      title={t('dashboard.soFar')}
      action={{ label: t('dashboard.reports'), onPress: () => router.navigate('/office/reports') }}
    >
      <QueryView query={{ ...query, data }} skeleton={<ReportSkeleton tiles={4} />}>
        {({ headlines, blocks }) => (
          <>
            <Headlines headlines={headlines} />
            <BlockPanels blocks={blocks} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
