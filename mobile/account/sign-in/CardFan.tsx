import { View } from 'react-native';
import { FoldedCard } from '@/components/FoldedCard';
import { StampGrid } from '@/components/StampGrid';
import { useCardColors } from '@/lib/theme/useColors';

const CARDS = [
  { theme: 'mint', icon: 'leaf', earned: 3, left: 4, top: 18, rotate: '-9deg' },
  { theme: 'amber', icon: 'croissant', earned: 4, left: 72, top: 8, rotate: '8deg' },
  { theme: 'berry', icon: 'coffee', earned: 6, left: 38, top: 62, rotate: '-2deg' },
] as const;

function DrawnCard({ left, top, rotate, ...stamps }: (typeof CARDS)[number]) {
  const ink = { backgroundColor: useCardColors(stamps.theme).ink };
  return (
    <View className="absolute w-[196px]" style={{ left, top, transform: [{ rotate }] }}>
      <FoldedCard theme={stamps.theme}>
        <View className="flex-row items-center gap-[8px]">
          <View className="size-[18px] rounded-full" style={ink} />
          <View className="h-[8px] w-[72px] rounded-full opacity-60" style={ink} />
        </View>
        <StampGrid total={8} {...stamps} />
      </FoldedCard>
    </View>
  );
}

/** The welcome picture: three shops' cards, fanned out. */
export function CardFan() {
  return (
    <View aria-hidden className="h-[250px] w-[272px] self-center">
      {CARDS.map((card) => (
        <DrawnCard key={card.theme} {...card} />
      ))}
    </View>
  );
}
