import type { Brand } from '@pipfold/domain/channels/model';
import { View } from 'react-native';
import { markerShadow } from '@/lib/theme/mapColors';
import { useCardColors } from '@/lib/theme/useColors';
import { categoryIcons } from '../categoryIcons';
import { ChannelLogo } from '../ChannelLogo';
import { Icon } from '../ui/Icon';

const SIZE = 34;

type Props = { shop: Brand };

/** A shop as the map shows it: its logo, or else its category in its own colours. */
export function ShopTile({ shop }: Props) {
  const { face, ink } = useCardColors(shop.theme);
  return (
    <View className="rounded-[13px] bg-white p-[2.5px]" style={markerShadow}>
      {shop.logoUrl ? (
        <ChannelLogo channel={shop} size={SIZE} />
      ) : (
        <View
          className="items-center justify-center rounded-[10px]"
          style={{ width: SIZE, height: SIZE, backgroundColor: face }}
        >
          <Icon icon={categoryIcons[shop.category]} size={18} color={ink} strokeWidth={2} />
        </View>
      )}
    </View>
  );
}
