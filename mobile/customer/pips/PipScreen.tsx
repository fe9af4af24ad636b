import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { PipArticle } from '@/components/PipArticle';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { OpenedPip } from './OpenedPip';
import { useChannelOf, usePip, useTestedDraft } from './queries';

/** Pip detail. Before a pip has gone out, only its author sees anything here. */
export function PipScreen() {
  const { t } = useTranslation();
  const { pipId } = useLocalSearchParams<{ pipId: string }>();
  const pip = usePip(pipId);
  const sent = pip.data?.status === 'scheduled' ? null : pip.data;
  const { campaign, isLoading } = useTestedDraft(sent === null ? pipId : null);
  const channel = useChannelOf(campaign?.channelId);
  if (sent) return <OpenedPip pip={sent} />;

  const skeleton = <Skeleton className="h-72" />;
  if (campaign) {
    return (
      <Screen title={t('pips.title')}>
        <Notice message={t('pips.unpublished')} />
        <QueryView query={channel} skeleton={skeleton}>
          {(shop) => <PipArticle pip={campaign.draft} channel={shop} />}
        </QueryView>
      </Screen>
    );
  }

  const unavailable = (
    <EmptyState
      icon={Megaphone}
      title={t('pips.unavailable')}
      message={t('pips.unavailableMessage')}
      action={{ label: t('pips.toInbox'), onPress: () => router.dismissTo('/inbox') }}
    />
  );
  return (
    <Screen title={t('pips.title')}>
      <QueryView query={pip} skeleton={skeleton} empty={isLoading ? skeleton : unavailable} />
    </Screen>
  );
}
