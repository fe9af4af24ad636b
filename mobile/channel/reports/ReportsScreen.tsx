import type { RangeChoice } from '@pipfold/domain/reports/range';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { errorText } from '@/lib/api/errorText';
import { useOffice } from '@/lib/session/useOffice';
import { logHref } from '../activity/logFilter';
import { describeReport } from './describe/describeReport';
import { ExportSheet } from './export/ExportSheet';
import { useReport } from './queries';
import { fromRangeParam, toRangeParam } from './rangeParam';
import { RangePicker } from './RangePicker';
import { ReportSkeleton } from './ReportSkeleton';
import { ReportView } from './ReportView';

const chooseRange = (range: RangeChoice) => router.setParams({ range: toRangeParam(range) });

/** How the channel did over a range of days, and what to do about it. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isWide = useIsWide();
  const range = fromRangeParam(useLocalSearchParams().range);
  const { data: report, error, refetch, isChanging } = useReport(range);
  const description = useMemo(() => report && describeReport(report, channel), [report, channel]);
  const [exporting, setExporting] = useState(false);

  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="sm"
        className="grow"
        icon={History}
        label={t('activity.title')}
        onPress={() => router.push(logHref({ range }))}
      />
      <Button
        variant="secondary"
        size="sm"
        className="grow"
        icon={Download}
        label={t('reports.export.title')}
        disabled={!description || isChanging}
        onPress={() => setExporting(true)}
      />
    </View>
  );
  const nextStep =
    report?.mix.total && range !== 'last12Months'
      ? { label: t('reports.empty.widen'), onPress: () => chooseRange('last12Months') }
      : { label: t('reports.members.invite'), onPress: () => router.push('/office/invite') };

  return (
    <Screen root width="wide" title={t('reports.title')} actions={isWide && buttons}>
      <View className="-mb-3 gap-2">
        {!isWide && buttons}
        <RangePicker value={range} onChange={chooseRange} />
        <Text variant="small" tone="muted" className="min-h-5">
          {description?.period}
        </Text>
      </View>
      {description && error && (
        <Notice
          tone="warning"
          title={t('reports.outOfDate')}
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <QueryView
        query={{ data: description, error, refetch }}
        skeleton={<ReportSkeleton tiles={8} />}
      >
        {(described) => (
          <View aria-busy={isChanging} className={clsx('gap-6', isChanging && 'opacity-50')}>
            {described.isEmpty && (
              <Panel className="-mb-3">
                <EmptyState
                  compact
                  icon={ChartColumn}
                  title={t('reports.empty.title')}
                  message={t('reports.empty.message')}
                  action={nextStep}
                />
              </Panel>
            )}
            <ReportView description={described} />
          </View>
        )}
      </QueryView>
      {exporting && description && (
        <ExportSheet description={description} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
}
