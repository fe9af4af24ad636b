import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cellText, sharesOfLongest } from '../describe/cells';
import type { Block } from '../describe/description';
import { Bar } from './Bar';
import { Linked } from './Linked';
import { RowTitle } from './RowTitle';

type Props = { block: Block };

/** A bar for each row's first figure. The bars lie down, so that long names have room. */
export function BarList({ block: { rows } }: Props) {
  const shares = sharesOfLongest(rows.map(({ cells }) => cells[0]));
  return (
    <View className="gap-2">
      {rows.map((row, index) => (
        <Linked key={index} href={row.href} className="min-h-11 justify-center gap-1.5 py-1">
          <View className="flex-row items-center gap-3">
            <RowTitle row={row} />
            <Text variant="label" weight="semibold">
              {cellText(row.cells[0])}
            </Text>
          </View>
          <Bar share={shares[index] ?? 0} />
          {row.note ? (
            <Text variant="caption" tone="muted">
              {row.note}
            </Text>
          ) : null}
        </Linked>
      ))}
    </View>
  );
}
