import { searchCards, type WalletCard } from '@pipfold/domain/wallet/cards';
import { highlightsOf } from '@pipfold/domain/wallet/highlights';
import { clsx } from 'clsx';
import { router, useScrollToTop } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useIsRouted } from '@/lib/inView';
import { Highlights } from './Highlights';
import { MembershipCard } from './MembershipCard';
import { StackedCard } from './StackedCard';
import { FULL_FACES, walletRows, type WalletRow } from './walletRows';

const SEARCH_FROM = 6;

function ScrollToTopOnTabPress({ list }: { list: RefObject<FlatList | null> }) {
  useScrollToTop(list);
  return null;
}

type Props = { cards: WalletCard[]; now: number };

/** The cards, under a search box once there are many and a strip of what needs attention. */
export function CardList({ cards, now }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = useRef<FlatList>(null);
  const isRouted = useIsRouted();

  // Not a PagedList: FlatList draws its first rows without measuring, and adds no code to start-up.
  return (
    <FlatList
      ref={list}
      data={walletRows(searchCards(cards, search))}
      keyExtractor={({ card }: WalletRow) => card.id}
      renderItem={({ item: row }: { item: WalletRow }) => (
        <Pressable
          role="button"
          onPress={() => router.push(`/membership/${row.card.channelId}`)}
          className={clsx('active:opacity-80', row.look === 'full' && 'mb-3')}
        >
          {row.look === 'full' ? (
            <MembershipCard card={row.card} now={now} />
          ) : (
            <StackedCard {...row} />
          )}
        </Pressable>
      )}
      ListHeaderComponent={
        <>
          {isRouted && <ScrollToTopOnTabPress list={list} />}
          {(cards.length >= SEARCH_FROM || search !== '') && (
            <SearchField
              label={t('wallet.search')}
              value={search}
              onChange={setSearch}
              className="mb-3"
            />
          )}
          {search === '' && <Highlights highlights={highlightsOf(cards, now)} now={now} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={t('wallet.noMatch.title')}
          message={t('wallet.noMatch.message')}
          compact
        />
      }
      initialNumToRender={FULL_FACES}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // The last card scrolls clear of the floating button.
      contentContainerClassName="px-4 pb-24 pt-1"
    />
  );
}
