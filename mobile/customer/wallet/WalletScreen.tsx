import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { shadows } from '@/lib/theme/tokens';
import { CardList } from './CardList';
import { EmptyWallet } from './EmptyWallet';
import { useGainedCard } from './useGainedCard';
import { useWallet } from './useWallet';

/** Every membership as a card, with the member code one tap away. */
export function WalletScreen() {
  const { t } = useTranslation();
  const wallet = useWallet();
  useGainedCard(wallet.data);

  return (
    <Screen root title={t('wallet.title')} scroll={false}>
      <QueryView
        query={wallet}
        skeleton={
          <View className="gap-3 px-4 pt-1">
            <Skeleton className="h-64 rounded-card" />
            <Skeleton className="h-44 rounded-card" />
          </View>
        }
        empty={<EmptyWallet />}
      >
        {(cards) => <CardList cards={cards} now={wallet.now} />}
      </QueryView>
      <View
        className="absolute bottom-4 max-w-full self-center overflow-hidden rounded-full"
        style={shadows.floating}
      >
        <Button
          label={t('wallet.showCode')}
          icon={QrCode}
          variant="contrast"
          onPress={() => router.push('/code')}
          className="min-w-[196px]"
        />
      </View>
    </Screen>
  );
}
