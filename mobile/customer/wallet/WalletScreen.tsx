import { searchCards } from '@pipfold/domain/wallet/cards';
import { highlightsOf } from '@pipfold/domain/wallet/highlights';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Search from 'lucide-react-native/icons/search';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { shadows } from '@/lib/theme/tokens';
import { Highlights } from './Highlights';
import { MembershipCard } from './MembershipCard';
import { StackedCard } from './StackedCard';
import { useGainedCard } from './useGainedCard';
import { useWallet } from './useWallet';
import { walletRows, type WalletRow } from './walletRows';

const SEARCH_FROM = 6;

/** Every membership as a card, with the member code one tap away. */
export function WalletScreen() {
  const { t } = useTranslation();
  const { now, ...wallet } = useWallet();
  const [search, setSearch] = useState('');
  const cards = wallet.data ?? [];
  useGainedCard(wallet.data);

  const renderRow = (row: WalletRow) => (
    <Pressable
      role="button"
      onPress={() => router.push(`/membership/${row.card.channelId}`)}
      className={clsx('active:opacity-80', row.look === 'full' && 'mb-3')}
    >
      {/* The key keeps a recycled row from animating one card's stamps into another's. */}
      {row.look === 'full' ? (
        <MembershipCard key={row.card.id} card={row.card} now={now} />
      ) : (
        <StackedCard {...row} />
      )}
    </Pressable>
  );

  return (
    <Screen root title={t('wallet.title')} scroll={false}>
      <PagedList
        query={{ ...wallet, data: wallet.data && walletRows(searchCards(cards, search)) }}
        renderItem={renderRow}
        keyOf={({ card }) => card.id}
        itemType={({ look }) => look}
        gap={0}
        header={
          <>
            {(cards.length >= SEARCH_FROM || search !== '') && (
              <SearchField label={t('wallet.search')} value={search} onChange={setSearch} />
            )}
            {search === '' && <Highlights highlights={highlightsOf(cards, now)} now={now} />}
          </>
        }
        skeleton={
          <View className="gap-3">
            <Skeleton className="h-56 rounded-card" />
            <Skeleton className="h-36 rounded-card" />
          </View>
        }
        empty={
          cards.length > 0 ? (
            <EmptyState
              icon={Search}
              title={t('wallet.noMatch.title')}
              message={t('wallet.noMatch.message')}
              compact
            />
          ) : (
            <EmptyState
              icon={WalletCards}
              title={t('wallet.empty.title')}
              message={t('wallet.empty.message')}
              action={{
                label: t('wallet.empty.action'),
                onPress: () => router.navigate('/explore'),
              }}
            />
          )
        }
        footer={<View className="h-14" />}
      />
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
