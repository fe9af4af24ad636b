import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOwnChannels } from '@/account/profile/queries';
import { ChannelLogo } from '@/components/ChannelLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { switchMode } from '@/shell/switchMode';

/** Everyone signs in as a customer, so those who came for a shop are shown the way there. */
function WaysToAShop() {
  const { t } = useTranslation();
  const channels = useOwnChannels().data;
  if (!channels) return null;

  return (
    <RowGroup>
      {channels.map((channel) => (
        <ListRow
          key={channel.id}
          leading={<ChannelLogo channel={channel} />}
          title={t('wallet.empty.openShop', { name: channel.name })}
          subtitle={t(channel.owned ? 'account.mode.owner' : 'account.mode.staff')}
          onPress={() => switchMode(channel.id)}
        />
      ))}
      {channels.length === 0 && (
        <ListRow
          icon={Store}
          title={t('wallet.empty.newShop')}
          subtitle={t('wallet.empty.newShopHint')}
          onPress={() => router.push('/new-channel')}
        />
      )}
    </RowGroup>
  );
}

export function EmptyWallet() {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="pb-24">
      <EmptyState
        icon={WalletCards}
        title={t('wallet.empty.title')}
        message={t('wallet.empty.message')}
        action={{ label: t('wallet.empty.action'), onPress: () => router.navigate('/explore') }}
      />
      <View className="px-4">
        <WaysToAShop />
      </View>
    </ScrollView>
  );
}
