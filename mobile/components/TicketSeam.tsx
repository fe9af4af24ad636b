import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';

type Props = { stubColor: string };

/** The perforation between a ticket's stub and its body. The notches are really cut away. */
export function TicketSeam({ stubColor }: Props) {
  const { surface, line } = useColors();
  const notch = (
    <Svg width={20} height={12}>
      <Path d="M0 0h1a9 9 0 0 0 9 9v3H0Z" fill={stubColor} />
      <Path d="M20 0h-1a9 9 0 0 1-9 9v3h10Z" fill={surface} />
      <Path d="M20 .5h-.5A9.5 9.5 0 0 1 10 9.5" fill="none" stroke={line} />
    </Svg>
  );

  return (
    <View aria-hidden className="w-[20px]">
      {notch}
      <View className="-my-px flex-1 bg-surface">
        <View className="w-1/2 flex-1" style={{ backgroundColor: stubColor }} />
        <Svg width={20} height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={10}
            x2={10}
            y1={5}
            y2="96%"
            stroke={surface}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="0.1 8"
          />
        </Svg>
      </View>
      <View style={{ transform: [{ scaleY: -1 }] }}>{notch}</View>
    </View>
  );
}
