import { DAY } from '@pipfold/domain/time';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/components/ui/useIsWide';
import { useNow } from '@/lib/data/useNow';
import { formatDay } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import { logHref } from '../activity/logFilter';
import { LogRow } from '../activity/LogRow';
import { newCampaignHref } from '../campaigns/hrefs';
import { ReportSkeleton } from '../reports/ReportSkeleton';
import { GettingStarted } from './GettingStarted';
import { ListPanel } from './ListPanel';
import { LiveCampaigns } from './LiveCampaigns';
import { useRecentActivity } from './queries';
import { Today } from './Today';

/** After this, a first step that is still open was skipped on purpose. */
const SETTLING_IN = 14 * DAY;

/** The owner's first screen: how today is going, what is running and what just happened. */
export function DashboardScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isWide = useIsWide();
  const now = useNow();
  const recent = useRecentActivity();
  const today = useChannelToday();

  const newPip = (
    <Button
      size={isWide ? 'sm' : 'md'}
      icon={Plus}
      label={t('dashboard.newPip')}
      onPress={() => router.push(newCampaignHref('pip'))}
    />
  );
  const openLog = {
    label: t('activity.title'),
    onPress: () => router.push(logHref({ range: 'last30' })),
  };

  return (
    <Screen
      root
      width="wide"
      title={t('dashboard.title')}
      subtitle={isWide ? `${channel.name} · ${formatDay(today)}` : channel.name}
      actions={isWide && newPip}
    >
      {channel.status === 'suspended' && (
        <Notice tone="warning" message={t('channel.settings.suspended')} />
      )}
      <QueryView
        query={recent}
        skeleton={<ReportSkeleton tiles={4} />}
        empty={<GettingStarted hasMembers={false} />}
      >
        {(entries) => (
          <>
            {!isWide && newPip}
            <Today today={today} />
            {now - channel.createdAt < SETTLING_IN && <GettingStarted hasMembers />}
            <Grid minItemWidth={420} maxColumns={2} className="-mt-3">
              <LiveCampaigns />
              <ListPanel title={t('dashboard.recent')} action={openLog}>
                {entries.map((entry) => (
                  <LogRow key={entry.id} entry={entry} now={now} />
                ))}
              </ListPanel>
            </Grid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
