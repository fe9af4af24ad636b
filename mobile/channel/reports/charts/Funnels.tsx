import { View } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { cellText, sharesOfLongest } from '../describe/cells';
import type { Block, Row, Table } from '../describe/description';
import { Bar } from './Bar';
import { Linked } from './Linked';

function Funnel({ row, columns }: { row: Row; columns: Table['columns'] }) {
  const figures = columns.map((column, index) => ({ ...column, cell: row.cells[index] }));
  const steps = figures.filter(({ tableOnly }) => !tableOnly);
  const rate = figures.find(({ tableOnly }) => tableOnly);
  const shares = sharesOfLongest(steps.map(({ cell }) => cell));

  return (
    <Linked href={row.href} className="grow gap-1.5 rounded-input border border-line p-3.5">
      <View className="grow flex-row gap-3 pb-1.5">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {row.label}
          </Text>
          {row.note ? (
            <Text variant="caption" tone="muted">
              {row.note}
            </Text>
          ) : null}
        </View>
        {rate && (
          <View className="items-end">
            <Text variant="label" weight="semibold" tone="accent">
              {cellText(rate.cell)}
            </Text>
            <Text variant="caption" tone="muted">
              {rate.label}
            </Text>
          </View>
        )}
      </View>
      {steps.map(({ label, cell }, index) => (
        <View key={label} className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="min-w-16">
            {label}
          </Text>
          <View className="flex-1">
            {typeof cell === 'number' && <Bar share={shares[index] ?? 0} />}
          </View>
          <Text variant="caption" weight="semibold" className="min-w-9 text-right">
            {cellText(cell)}
          </Text>
        </View>
      ))}
    </Linked>
  );
}

type Props = { block: Block };

/** A card for each pip, with a bar for each step that people took. */
export function Funnels({ block: { rows, columns } }: Props) {
  return (
    <Grid minItemWidth={240} maxColumns={Math.min(rows.length, 4)}>
      {rows.map((row, index) => (
        <Funnel key={index} row={row} columns={columns} />
      ))}
    </Grid>
  );
}
