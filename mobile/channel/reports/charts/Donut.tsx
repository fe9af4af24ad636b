import { sum } from 'es-toolkit';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { useChartColors, useColors } from '@/lib/theme/useColors';
import { cellSize, cellText } from '../describe/cells';
import type { Block } from '../describe/description';
import { Linked } from './Linked';
import { RowTitle } from './RowTitle';
import { Swatch } from './Swatch';

type Props = { block: Block };

/** A ring of the three tiers, beside their counts and shares. */
export function Donut({ block: { rows, columns } }: Props) {
  const { surface, outline: silver } = useColors();
  const [basic, , gold] = useChartColors();
  const colors = [basic, silver, gold];
  const values = rows.map(({ cells }) => cellSize(cells[0]));

  return (
    <View className="grow flex-row flex-wrap content-center items-center justify-center gap-x-8 gap-y-2">
      <View aria-hidden>
        <PieChart
          donut
          radius={88}
          innerRadius={64}
          innerCircleColor={surface}
          data={values.map((value, index) => ({ value, color: colors[index] }))}
        />
        <View className="absolute inset-0 items-center justify-center">
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {formatNumber(sum(values))}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {columns[0]?.label}
          </Text>
        </View>
      </View>
      <View className="min-w-[200px] flex-1">
        {rows.map((row, index) => (
          <Linked
            key={row.label}
            href={row.href}
            className="min-h-11 flex-row items-center gap-2.5"
          >
            <Swatch color={colors[index]} />
            <RowTitle row={row} />
            <Text variant="label" weight="semibold">
              {cellText(row.cells[0])}
            </Text>
            <Text variant="small" tone="muted" className="min-w-11 text-right">
              {cellText(row.cells[1])}
            </Text>
          </Linked>
        ))}
      </View>
    </View>
  );
}
