import type { NearbyChannel } from '@pipfold/domain/channels/nearby';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import type { NearbyShops } from './queries';
import { ShopCard } from './ShopCard';

/** A heading or a shop. */
type Row = string | NearbyChannel;

const titled = (title: string, shops: NearbyChannel[]): Row[] =>
  shops.length > 0 ? [title, ...shops] : [];

type Props = { shops: NearbyShops; title: string; empty: ReactNode };

/** The shops with offers by distance, and after the last of them those without. */
export function ShopList({ shops, title, empty }: Props) {
  const { t } = useTranslation();
  const rows = shops.data && [
    ...titled(title, shops.data.offers),
    ...titled(t('explore.moreShops'), shops.hasMoreOffers ? [] : shops.data.quiet),
  ];

  return (
    <PagedList
      query={{ ...shops, data: rows }}
      empty={empty}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      itemType={(row) => typeof row}
      renderItem={(row, index) =>
        typeof row === 'string' ? (
          <Section title={row} className={index > 0 ? 'pt-4' : undefined} />
        ) : (
          <ShopCard shop={row} />
        )
      }
    />
  );
}
