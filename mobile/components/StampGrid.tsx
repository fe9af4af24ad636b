import type { CardTheme } from '@pipfold/domain/channels/model';
import type { StampIcon } from '@pipfold/domain/stamps/model';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardColors } from '@/lib/theme/useColors';
import { stampIcons } from './stampIcons';
import { stampRows } from './stampLayout';
import { Pop } from './ui/Pop';

const LARGEST_CELL = 60;
// No hand stamps straight.
const tiltOf = (index: number) => `${((index * 11) % 19) - 9}deg`;

type Props = { total: number; earned: number; icon: StampIcon; theme: CardTheme };

/** A stamp card's circles. They share the width, and the last one shows the reward. */
export function StampGrid({ total, earned, icon, theme }: Props) {
  const { t } = useTranslation();
  const card = useCardColors(theme);
  const rows = stampRows(total);
  const columns = Math.ceil(total / rows.length);
  const isDense = columns > 7;
  const cell = {
    width: `${100 / columns}%`,
    maxWidth: LARGEST_CELL,
    padding: isDense ? 2 : 5,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stamps', { done: earned, count: total })}
      className="rounded-panel p-[8px]"
      style={{ backgroundColor: card.strip }}
    >
      {rows.map((row) => (
        <View key={row[0]} className="flex-row justify-center">
          {row.map((index) => {
            const isEarned = index < earned;
            const isLast = index === total - 1;
            const Glyph = isLast ? Gift : stampIcons[icon];
            return (
              <Pop key={index} value={Number(isEarned)} style={cell}>
                <View
                  className="aspect-square items-center justify-center rounded-full border-[1.5px]"
                  style={
                    isEarned
                      ? {
                          backgroundColor: card.earned,
                          borderColor: card.earned,
                          transform: [{ rotate: tiltOf(index) }],
                        }
                      : { borderColor: card.empty, borderStyle: 'dashed' }
                  }
                >
                  {(isEarned || isLast || !isDense) && (
                    <Glyph
                      size="54%"
                      color={isEarned ? card.strip : card.empty}
                      strokeWidth={isEarned ? 2 : 1.5}
                    />
                  )}
                </View>
              </Pop>
            );
          })}
        </View>
      ))}
    </View>
  );
}
