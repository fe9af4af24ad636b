import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { seriesOf } from '../describe/cells';
import type { Block } from '../describe/description';
import { AxisLabels, useAxisTextStyle } from './AxisLabels';
import { heatOf } from './plot';
import { Tooltip } from './Tooltip';
import { TouchSurface } from './TouchSurface';
import { useSize } from './useSize';

const LINE_HEIGHT = 28;

type Props = { block: Block };

/** A line of cells for each weekday, coloured more strongly where there were more visits. */
export function HeatMap({ block }: Props) {
  const { t } = useTranslation();
  const { width, onLayout } = useSize();
  const axisText = useAxisTextStyle();
  const [hour, setHour] = useState(-1);
  const [line, setLine] = useState(-1);

  const lines = seriesOf(block);
  const hours = block.rows.map(({ label }) => label);
  const most = Math.max(...lines.flatMap(({ values }) => values));
  const slot = width / hours.length;
  const touched = lines[line]?.values[hour];

  return (
    <View className="grow justify-end">
      <View className="flex-row gap-2">
        <View aria-hidden>
          {lines.map(({ label }) => (
            <View key={label} className="justify-center" style={{ height: LINE_HEIGHT }}>
              <Text style={axisText}>{label}</Text>
            </View>
          ))}
        </View>
        <View className="flex-1" onLayout={onLayout}>
          <View accessible role="img" aria-label={t('reports.chart.label', { title: block.title })}>
            {lines.map(({ label, values }, y) => (
              <View key={label} className="flex-row" style={{ height: LINE_HEIGHT }}>
                {values.map((value, x) => (
                  <View
                    key={x}
                    className={clsx(
                      'flex-1 rounded-[5px] border',
                      x === hour && y === line ? 'border-ink' : 'border-transparent',
                    )}
                  >
                    <View
                      className={clsx('flex-1 rounded-[4px]', value ? 'bg-accent' : 'bg-sunken')}
                      style={{ opacity: value ? heatOf(value, most) : 1 }}
                    />
                  </View>
                ))}
              </View>
            ))}
            <AxisLabels labels={hours} width={width} />
          </View>
          {touched !== undefined && (
            <Tooltip
              title={t('reports.visits.slot', { weekday: lines[line]?.label, hour: hours[hour] })}
              values={[{ label: t('reports.metric.visits'), value: touched }]}
              beside={{ left: hour * slot, width: slot }}
              within={width}
            />
          )}
          <TouchSurface
            onPoint={(point) => {
              setHour(point ? Math.floor(point.x / slot) : -1);
              setLine(point ? Math.floor(point.y / LINE_HEIGHT) : -1);
            }}
          />
        </View>
      </View>
    </View>
  );
}
