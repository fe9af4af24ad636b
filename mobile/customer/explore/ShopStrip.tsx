import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import type { NearbyShops } from './queries';
import { ShopCard } from './ShopCard';

type Props = { shops: NearbyShops; empty: ReactNode };

/** The shops on the map as a row of cards under it, offers first. */
export function ShopStrip({ shops, empty }: Props) {
  const { t } = useTranslation();
  const all = shops.data && [...shops.data.offers, ...shops.data.quiet];

  if (!all?.length) {
    return (
      <ScrollView className="max-h-[50%] grow-0" contentContainerClassName="px-4">
        <QueryView
          query={{ ...shops, data: all }}
          empty={empty}
          skeleton={<Skeleton className="h-[110px] w-full" />}
        />
      </ScrollView>
    );
  }

  const more = (
    <View className="flex-1 justify-center">
      <Button
        label={t('common.showMore')}
        variant="tinted"
        loading={shops.isFetchingNextPage}
        onPress={() => void shops.fetchNextPage()}
      />
    </View>
  );

  return (
    <FlatList
      // Another search starts again from its nearest shop.
      key={all[0]?.id}
      horizontal
      data={all}
      renderItem={({ item }) => <ShopCard shop={item} compact />}
      ListFooterComponent={shops.hasNextPage ? more : null}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    />
  );
}
