import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import type { Block } from '../describe/description';
import { AXIS_FONT_SIZE, AxisLabels } from './AxisLabels';
import { plotOf, widthOfLongest } from './plot';
import { PLOT_HEIGHT, PlotMarks } from './PlotMarks';
import { Swatch } from './Swatch';
import { Tooltip } from './Tooltip';
import { TouchSurface, type Point } from './TouchSurface';
import { useWidth } from './useWidth';

type Props = { block: Block };

/** Bars or lines on axes. The legend gives the values under the finger or the mouse. */
export function PlotChart({ block }: Props) {
  const { t } = useTranslation();
  const { width, onLayout } = useWidth();
  const { fontScale } = useWindowDimensions();
  const [touched, setTouched] = useState(-1);
  const plot = useMemo(() => plotOf(block), [block]);

  const axisWidth =
    widthOfLongest(plot.scale.ticks.map(formatNumber), AXIS_FONT_SIZE * fontScale) + 10;
  const plotWidth = width - axisWidth;
  const slot = plotWidth / plot.slots.length;
  const slotAt = ({ x }: Point) => clamp(Math.floor(x / slot), 0, plot.slots.length - 1);
  const row = block.rows[touched];

  return (
    <View className="grow justify-end gap-2">
      <View className="flex-row flex-wrap items-center gap-x-4">
        {plot.series.map(({ label }, index) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <Swatch series={index} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View onLayout={onLayout} style={{ minHeight: PLOT_HEIGHT + 32 }}>
        {width > 0 && (
          <View accessible role="img" aria-label={t('reports.chart.label', { title: block.title })}>
            <View aria-hidden className="pointer-events-none">
              <PlotMarks plot={plot} width={plotWidth} axisWidth={axisWidth} />
              <View style={{ marginLeft: axisWidth }}>
                <AxisLabels labels={plot.slots} width={plotWidth} />
              </View>
            </View>
          </View>
        )}
        <View className="absolute inset-y-0 right-0" style={{ left: axisWidth }}>
          {row && (
            <>
              <View
                className="absolute top-0 rounded-t bg-ink opacity-10"
                style={{ left: touched * slot, width: slot, height: PLOT_HEIGHT + 10 }}
              />
              <Tooltip
                title={row.label}
                values={plot.series.map(({ label, values }) => ({
                  label,
                  value: values[touched] ?? 0,
                }))}
                beside={{ left: touched * slot, width: slot }}
                within={plotWidth}
              />
            </>
          )}
          <TouchSurface onPoint={(point) => setTouched(point ? slotAt(point) : -1)} />
        </View>
      </View>
    </View>
  );
}
