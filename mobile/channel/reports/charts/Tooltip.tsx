import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { shadows } from '@/lib/theme/tokens';
import { useChartColors } from '@/lib/theme/useColors';
import { Swatch } from './Swatch';

const WIDTH = 164;
const GAP = 6;

type Props = {
  title: string;
  values: { label: string; value: number }[];
  /** The part of the chart that it is about. */
  beside: { left: number; width: number };
  /** The chart's width. */
  within: number;
};

/** The values at one place in a chart, on whichever side of it has more room. */
export function Tooltip({ title, values, beside, within }: Props) {
  const colors = useChartColors();
  const left =
    beside.left + beside.width / 2 < within / 2
      ? Math.min(beside.left + beside.width + GAP, within - WIDTH)
      : Math.max(beside.left - GAP - WIDTH, 0);

  return (
    <View
      role="tooltip"
      className="absolute top-0 gap-1 rounded-input border border-line bg-surface px-3 py-2"
      style={[shadows.raised, { left, width: WIDTH }]}
    >
      <Text variant="caption" weight="semibold">
        {title}
      </Text>
      {values.map(({ label, value }, index) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Swatch color={colors[index]} />
          <Text variant="caption" tone="muted" className="flex-1">
            {label}
          </Text>
          <Text variant="caption" weight="semibold">
            {formatNumber(value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
