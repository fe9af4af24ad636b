import type { CardTheme } from '@pipfold/domain/channels/model';
import type { StampIcon } from '@pipfold/domain/stamps/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardColors } from '@/lib/theme/useColors';
import { StampGrid } from './StampGrid';
import { Text } from './ui/Text';

export type StampsShown = { total: number; earned: number; icon: StampIcon; reward: string };

type Props = StampsShown & { theme: CardTheme };

/** The stamps on a card's face, over their reward and their count. */
export function CardStamps({ reward, ...grid }: Props) {
  const { t } = useTranslation();
  const ink = { color: useCardColors(grid.theme).ink };
  return (
    <View className="gap-2">
      <StampGrid {...grid} />
      <View className="flex-row gap-3 px-0.5">
        <Text variant="small" numberOfLines={2} className="flex-1" style={ink}>
          {reward}
        </Text>
        <Text variant="label" weight="semibold" style={ink}>
          {t('common.progress', { done: grid.earned, total: grid.total })}
        </Text>
      </View>
    </View>
  );
}
