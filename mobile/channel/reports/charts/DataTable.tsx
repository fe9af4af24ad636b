import { clsx } from 'clsx';
import { sum } from 'es-toolkit';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { cellText } from '../describe/cells';
import type { Block } from '../describe/description';
import { widthOfLongest } from './plot';
import { useSize } from './useSize';

const ROW = 'flex-row items-center border-line py-2.5';

/** A name longer than this wraps rather than push the figures out. */
const NAME_WIDTH = 120;

type Props = { block: Block };

/** A block's exact figures. Where the columns would not fit, each row lists them under its name. */
export function DataTable({ block: { title, subject, columns, rows } }: Props) {
  const { width, onLayout } = useSize();
  const fontScale = useTextScale();
  const widths = columns.map(({ label }, column) => {
    const texts = [label, ...rows.map(({ cells }) => cellText(cells[column]))];
    return (
      widthOfLongest(
        texts.flatMap((text) => text.split(' ')),
        13 * fontScale,
      ) + 6
    );
  });
  const nameWidth =
    Math.min(
      NAME_WIDTH,
      widthOfLongest(
        rows.map(({ label }) => label),
        14,
      ),
    ) * fontScale;
  const stacked = width > 0 && nameWidth + sum(widths) > width;
  const nameStyle = stacked ? ({ width: '100%' } as const) : { flex: nameWidth };

  return (
    <View role="table" aria-label={title} onLayout={onLayout}>
      {!stacked && (
        <View role="row" className={ROW}>
          <Text role="columnheader" variant="caption" tone="muted" style={nameStyle}>
            {subject}
          </Text>
          {columns.map(({ label }, column) => (
            <Text
              key={label}
              role="columnheader"
              variant="caption"
              tone="muted"
              className="text-right"
              style={{ flex: widths[column] }}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
      {rows.map((row, index) => (
        <View
          key={index}
          role="row"
          className={clsx(ROW, 'border-t', stacked && 'flex-wrap gap-y-2')}
        >
          <Text role="rowheader" variant="label" style={nameStyle}>
            {row.label}
          </Text>
          {columns.map(({ label }, column) => (
            <View
              key={label}
              role="cell"
              className={stacked ? 'min-w-[100px] pe-2' : 'items-end'}
              style={stacked ? undefined : { flex: widths[column] }}
            >
              {stacked && (
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
              )}
              <Text variant="small" className={clsx(!stacked && 'text-right')}>
                {cellText(row.cells[column])}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
