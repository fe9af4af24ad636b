import type { Channel } from '@pipfold/domain/channels/model';
import { View } from 'react-native';
import { ShopTile } from '@/components/map/ShopTile';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatSigned } from '@/lib/format/numbers';
import { shadows } from '@/lib/theme/tokens';
import type { ShopGroup } from './groupShops';

const COUNT =
  'h-[20px] min-w-[20px] items-center justify-center rounded-full border-2 border-surface px-[3px]';

type Props = { group: ShopGroup<Channel> };

/** A tile for a shop with live offers and a muted dot for one without. A group carries its count. */
export function ShopMarker({ group }: Props) {
  const [first, ...others] = group;
  const count = (text: string) => (
    <Text variant="tab" weight="semibold" tone="on-accent" allowFontScaling={false}>
      {text}
    </Text>
  );

  if (first.offers.length > 0) {
    return (
      <>
        <ShopTile shop={first} />
        {others.length > 0 && (
          <View className={`${COUNT} absolute right-0 top-0 bg-accent`}>
            {count(formatSigned(others.length))}
          </View>
        )}
      </>
    );
  }
  if (others.length > 0) {
    return <View className={`${COUNT} bg-muted`}>{count(formatNumber(group.length))}</View>;
  }
  return (
    <View
      className="size-[14px] rounded-full border-2 border-surface bg-muted"
      style={shadows.raised}
    />
  );
}
