import type { CardTheme } from '@pipfold/domain/channels/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, radii } from '@/lib/theme/tokens';
import { useCardColors } from '@/lib/theme/useColors';

const FOLD = 32;
// The corner overlaps the two slabs beside it, so that no seam shows.
const CORNER = FOLD + 4;

type Props = {
  theme: CardTheme;
  /** Squares off the foot of a card that runs on behind another. */
  tucked?: boolean;
  children: ReactNode;
};

/** The shape of every Pipfold card. The corner is really cut away, so it sits on any ground. */
export function FoldedCard({ theme, tucked, children }: Props) {
  const { face } = useCardColors(theme);
  const foot = tucked ? 0 : radii.card;
  return (
    <View>
      <View
        className="absolute bottom-0 left-0 top-0 rounded-tl-card"
        style={{ right: FOLD, borderBottomLeftRadius: foot, backgroundColor: face }}
      />
      <View
        className="absolute bottom-0 left-1/2 right-0"
        style={{ top: FOLD, borderBottomRightRadius: foot, backgroundColor: face }}
      />
      <View aria-hidden className="absolute right-0 top-0">
        <Svg width={CORNER} height={CORNER}>
          <Path d="M0 0h4l32 32v4H0Z" fill={face} />
          <Path d="M4 0 1 23a12 12 0 0 0 12 12l23-3Z" fill={fixedColors.black} opacity={0.12} />
          <Path d="M4 0v22a10 10 0 0 0 10 10h22Z" fill={face} />
          <Path d="M4 0v22a10 10 0 0 0 10 10h22Z" fill={fixedColors.white} opacity={0.45} />
        </Svg>
      </View>
      <View className="gap-3.5 p-[16px]">{children}</View>
    </View>
  );
}
