import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMemberships } from '@/customer/wallet/useMemberships';
import { useDoc } from '@/lib/data/useDoc';
import { ChannelDetails } from './ChannelDetails';
import { JoinButton } from './JoinButton';

/** A shop's public page: who and where it is, what it offers, and the way to join. */
export function ChannelScreen() {
  const { t } = useTranslation();
  const { channelId, via } = useLocalSearchParams<{ channelId: string; via?: string }>();
  const query = useDoc('channels', channelId);
  const channel = query.data?.status === 'closing' ? null : query.data;
  const memberships = useMemberships();
  const membership = memberships.data?.find((card) => card.channelId === channelId);
  const hasAction =
    channel && !memberships.isLoading && (membership || channel.status === 'active');

  return (
    <Screen
      title={channel?.name ?? t('channel.page.title')}
      footer={hasAction && <JoinButton channel={channel} isMember={Boolean(membership)} />}
    >
      <QueryView
        query={{ ...query, data: channel }}
        skeleton={
          <>
            <Skeleton className="h-32 w-full" />
            <Skeleton className="h-52 w-full" />
          </>
        }
        empty={
          <EmptyState
            icon={Store}
            title={t('channel.page.goneTitle')}
            message={t('channel.page.goneMessage')}
            action={{
              label: t('channel.page.explore'),
              onPress: () => router.dismissTo('/explore'),
            }}
          />
        }
      >
        {(open) => <ChannelDetails channel={open} membership={membership} via={via} />}
      </QueryView>
    </Screen>
  );
}
