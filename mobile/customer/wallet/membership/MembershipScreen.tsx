import { router, useLocalSearchParams } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { ChannelOffers } from '@/customer/channel/ChannelOffers';
import { NotificationPrompt } from '@/customer/inbox/NotificationPrompt';
import { usePreferences } from '@/lib/session/usePreferences';
import { useGainedCard } from '../useGainedCard';
import { useWallet } from '../useWallet';
import { History } from './History';
import { MembershipPass } from './MembershipPass';
import { MembershipSettings } from './MembershipSettings';
import { useShop } from './queries';
import { StampCards } from './StampCards';

/** One card and everything on it. */
export function MembershipScreen() {
  const { t } = useTranslation();
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  const { preferences, setPinned } = usePreferences();
  const { now, ...wallet } = useWallet();
  const timeZone = useShop(channelId)?.timeZone;
  useGainedCard(wallet.data);

  const held = wallet.data && (wallet.data.find((card) => card.channelId === channelId) ?? null);
  const pinned = preferences.pinnedChannelIds.includes(channelId);

  return (
    <Screen
      title={t('wallet.membership.title')}
      actions={
        held && (
          <IconButton
            icon={Pin}
            label={t(pinned ? 'wallet.membership.unpin' : 'wallet.membership.pin')}
            selected={pinned}
            onPress={() => setPinned(channelId, !pinned)}
          />
        )
      }
    >
      <QueryView
        query={{ ...wallet, data: held }}
        skeleton={<Skeleton className="h-80 rounded-card" />}
        empty={
          <EmptyState
            icon={WalletCards}
            title={t('wallet.membership.none.title')}
            message={t('wallet.membership.none.message')}
            action={{
              label: t('wallet.membership.none.action'),
              onPress: () => router.replace(`/channel/${channelId}`),
            }}
          />
        }
      >
        {(card) => (
          <>
            <MembershipPass card={card} now={now} />
            {card.channel.status === 'active' && (
              <>
                <StampCards channelId={channelId} theme={card.channel.theme} />
                <ChannelOffers channelId={channelId} channel={card.channel} timeZone={timeZone} />
                <NotificationPrompt channelName={card.channel.name} />
              </>
            )}
            <History channelId={channelId} />
            <MembershipSettings membership={card} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
