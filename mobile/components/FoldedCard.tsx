import type { CardTheme } from '@pipfold/domain/channels/model';
import { MARK_PATHS } from '@pipfold/domain/look/mark';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, radii } from '@/lib/theme/tokens';
import { useCardColors } from '@/lib/theme/useColors';

const FOLD = 32;
// The corner overlaps the two slabs beside it, so that no seam shows.
const CORNER = FOLD + 4;
const FLAP = 'M4 0v22a10 10 0 0 0 10 10h22Z';

type Props = {
  theme: CardTheme;
  /** A band is only a card's top edge, and a tucked band runs on behind the next card. */
  shape?: 'card' | 'band' | 'tuckedBand';
  /** Fills a face that has little else on it. */
  watermark?: boolean;
  children: ReactNode;
};

/** The shape of every Pipfold card. The corner is really cut away, so it sits on any ground. */
export function FoldedCard({ theme, shape = 'card', watermark, children }: Props) {
  const { face, strip } = useCardColors(theme);
  const foot = shape === 'tuckedBand' ? 0 : radii.card;
  return (
    <View>
      <View
        className="absolute bottom-0 left-0 top-0 rounded-tl-card"
        style={{ right: FOLD, borderBottomLeftRadius: foot, backgroundColor: face }}
      />
      <View
        aria-hidden
        className="absolute bottom-0 left-0 right-0 items-end justify-end overflow-hidden"
        style={{
          top: FOLD,
          borderBottomLeftRadius: foot,
          borderBottomRightRadius: foot,
          backgroundColor: face,
        }}
      >
        {watermark && (
          <Svg width={192} height={144} viewBox="10 20 30 22.5">
            <Path d={MARK_PATHS.seed} fill={strip} opacity={0.5} />
          </Svg>
        )}
      </View>
      <View aria-hidden className="absolute right-0 top-0">
        <Svg width={CORNER} height={CORNER}>
          <Path d="M0 0h4l32 32v4H0Z" fill={face} />
          <Path d="M4 0 1 23a12 12 0 0 0 12 12l23-3Z" fill={fixedColors.black} opacity={0.12} />
          <Path d={FLAP} fill={face} />
          <Path d={FLAP} fill={fixedColors.white} opacity={0.45} />
        </Svg>
      </View>
      <View
        className={clsx('justify-between gap-3.5 p-[16px]', shape === 'card' && 'min-h-[184px]')}
      >
        {children}
      </View>
    </View>
  );
}
