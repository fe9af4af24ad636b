import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { useChartColors } from '@/lib/theme/useColors';
import type { Block } from '../describe/description';
import { AxisLabels, useAxisFontSize } from './AxisLabels';
import { plotOf, widthOfLongest } from './plot';
import { PlotMarks } from './PlotMarks';
import { Scale } from './Scale';
import { Swatch } from './Swatch';
import { Tooltip } from './Tooltip';
import { TouchSurface, type Point } from './TouchSurface';
import { useSize } from './useSize';

type Props = { block: Block };

/** Bars or lines on axes, with the values under the finger or the mouse. */
export function PlotChart({ block }: Props) {
  const { t } = useTranslation();
  const colors = useChartColors();
  const fontSize = useAxisFontSize();
  const { onLayout, ...room } = useSize();
  const [touched, setTouched] = useState(-1);
  const plot = useMemo(() => plotOf(block), [block]);

  const { series, slots } = plot;
  const ticks = plot.scale.ticks.map(formatNumber);
  const left = widthOfLongest(ticks, fontSize) + 10;
  const size = { width: room.width - left, height: room.height - 2 * fontSize };
  const slot = size.width / slots.length;
  const slotAt = ({ x }: Point) => clamp(Math.floor(x / slot), 0, slots.length - 1);
  const row = block.rows[touched];
  const band = { left: touched * slot, width: slot };

  return (
    <View className="grow gap-2">
      {series.length > 1 && (
        <View className="flex-row flex-wrap items-center gap-x-4">
          {series.map(({ label }, index) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <Swatch color={colors[index]} />
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View onLayout={onLayout} className="mt-2 max-h-[360px] min-h-[192px] grow">
        <View
          accessible
          role="img"
          aria-label={t('reports.chart.label', { title: block.title })}
          className="absolute inset-0"
        >
          {room.width > 0 && (
            <View aria-hidden className="pointer-events-none">
              <Scale labels={ticks} height={size.height} labelWidth={left} />
              <View style={{ marginLeft: left }}>
                <PlotMarks plot={plot} {...size} />
                <AxisLabels labels={slots} width={size.width} />
              </View>
            </View>
          )}
        </View>
        <View className="absolute inset-y-0 right-0" style={{ left }}>
          {row && (
            <>
              <View
                className="absolute top-0 bg-ink opacity-10"
                style={[band, { height: size.height }]}
              />
              <Tooltip
                title={row.label}
                values={series.map(({ label, values }) => ({ label, value: values[touched] ?? 0 }))}
                beside={band}
                within={size.width}
              />
            </>
          )}
          <TouchSurface onPoint={(point) => setTouched(point ? slotAt(point) : -1)} />
        </View>
      </View>
    </View>
  );
}
