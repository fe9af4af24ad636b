import { Text, useWindowDimensions, View } from 'react-native';
import { fonts } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { fittingLabels } from './plot';

const AXIS_FONT_SIZE = 11;

const LABEL_BOX = 80;

export const useAxisTextStyle = () => ({
  color: useColors().muted,
  fontFamily: fonts.regular,
  fontSize: AXIS_FONT_SIZE,
});

/** As drawn, with the phone's own text size applied. */
export const useAxisFontSize = () => AXIS_FONT_SIZE * useWindowDimensions().fontScale;

type Props = { labels: string[]; width: number };

/** The labels under a chart, thinned out until they fit. */
export function AxisLabels({ labels, width }: Props) {
  const style = useAxisTextStyle();
  const size = useAxisFontSize();
  return (
    <View style={{ height: size * 2 }}>
      {fittingLabels(labels, width, size).map(({ text, index, x }) => (
        <Text
          key={index}
          numberOfLines={1}
          className="absolute bottom-0 text-center"
          style={[style, { left: x - LABEL_BOX / 2, width: LABEL_BOX }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
