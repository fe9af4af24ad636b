import type { Brand } from '@pipfold/domain/channels/model';
import { View } from 'react-native';
import { ShopTile } from './ShopTile';

type Props = { shop: Brand };

/** A pin whose point is the middle of the map that it is laid over. */
export function ShopPin({ shop }: Props) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-1/2 items-center">
      <ShopTile shop={shop} />
      <View className="h-[10px] w-[2px] bg-accent" />
      <View className="-mb-[6px] size-[12px] rounded-full border-2 border-white bg-accent" />
    </View>
  );
}
