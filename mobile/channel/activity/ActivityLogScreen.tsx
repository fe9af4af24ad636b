import type { TeamReport } from '@pipfold/domain/reports/model';
import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOffice } from '@/lib/session/useOffice';
import { BlockPanels } from '../reports/BlockPanels';
import { rangeText } from '../reports/describe/tables';
import { cashierTotals } from '../reports/describe/team';
import { ExportButton } from '../reports/export/ExportButton';
import { activityExport } from '../reports/export/listExports';
import { useTeamReport } from '../reports/queries';
import { RangePicker } from '../reports/RangePicker';
import { fromLogParams, toLogParams, type LogFilter } from './logFilter';
import { LogFilters } from './LogFilters';
import { LogRow } from './LogRow';
import { useLog } from './queries';

const WIDEST: LogFilter = { range: 'last12Months', topic: undefined, cashierId: undefined };

type LogProps = {
  team: TeamReport;
  filter: LogFilter;
  onChange: (changes: Partial<LogFilter>) => void;
};

function Log({ team, filter, onChange }: LogProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const log = useLog(team, filter);
  const [asked, setAsked] = useState(false);
  const chosen = team.cashiers.filter(({ cashierId }) => cashierId === filter.cashierId);
  // On a phone the whole team's totals would push the log off the screen, so they wait to be asked for.
  const showsTotals = isWide || asked || chosen.length > 0;

  return (
    <PagedList
      grouped
      query={log}
      keyOf={({ id }) => id}
      renderItem={(entry) => <LogRow entry={entry} inColumns={isWide} />}
      header={
        <>
          <LogFilters filter={filter} cashiers={team.cashiers} onChange={onChange} />
          {showsTotals ? (
            <BlockPanels
              blocks={[cashierTotals(chosen.length > 0 ? chosen : team.cashiers)]}
              headingLevel={2}
            />
          ) : (
            <Button
              variant="tinted"
              size="sm"
              label={t('reports.team.totals')}
              onPress={() => setAsked(true)}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={History}
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
          action={{ label: t('activity.empty.action'), onPress: () => onChange(WIDEST) }}
        />
      }
    />
  );
}

/** Everything that happened, newest first, with who served it. */
export function ActivityLogScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const filter = fromLogParams(useLocalSearchParams());
  const team = useTeamReport(filter.range);
  const range = team.data?.range;
  const change = (changes: Partial<LogFilter>) =>
    router.setParams(toLogParams({ ...filter, ...changes }));

  return (
    <Screen
      scroll={false}
      width="wide"
      title={t('activity.title')}
      subtitle={range && rangeText(range)}
      actions={
        range && (
          <ExportButton
            label={t('reports.export.activityButton')}
            job={activityExport(channel, { ...filter, range })}
          />
        )
      }
    >
      <View className="gap-3 px-4">
        <RangePicker value={filter.range} onChange={(chosen) => change({ range: chosen })} />
        <QueryView query={team} />
      </View>
      {team.data && <Log team={team.data} filter={filter} onChange={change} />}
    </Screen>
  );
}
