import { memo } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { formatNumber } from '@/lib/format/numbers';
import { useChartColors, useColors } from '@/lib/theme/useColors';
import { useAxisTextStyle } from './AxisLabels';
import { barWidthIn, type Plot } from './plot';

export const PLOT_HEIGHT = 170;

type Props = { plot: Plot; width: number; axisWidth: number };

/** A plot's scale, rules and bars or lines. It stays put while a finger moves over it. */
export const PlotMarks = memo(function PlotMarks({ plot, width, axisWidth }: Props) {
  const { marks, series, slots, scale } = plot;
  const colors = useColors();
  const seriesColors = useChartColors();
  const slot = width / slots.length;
  const frame = {
    width,
    height: PLOT_HEIGHT,
    disableScroll: true,
    endSpacing: 0,
    maxValue: scale.max - scale.min,
    noOfSections: scale.ticks.length - 1,
    yAxisLabelTexts: scale.ticks.map(formatNumber),
    yAxisLabelWidth: axisWidth,
    yAxisTextStyle: useAxisTextStyle(),
    yAxisLabelContainerStyle: { alignItems: 'flex-end', paddingEnd: 8 } as const,
    yAxisThickness: 0,
    xAxisColor: colors.outline,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: colors.line,
  };

  if (marks === 'lines') {
    const dataSet = series.map(({ values }, index) => ({
      data: values.map((value) => ({ value: value - scale.min })),
      color: seriesColors[index],
      startFillColor: seriesColors[index],
      endFillColor: seriesColors[index],
      startOpacity: 0.22,
      endOpacity: 0.02,
    }));
    return (
      <LineChart
        {...frame}
        areaChart
        hideDataPoints
        thickness={2}
        dataSet={dataSet}
        spacing={slot}
        initialSpacing={slot / 2}
      />
    );
  }

  const abreast = marks === 'stacks' ? 1 : series.length;
  const barWidth = barWidthIn(slot, abreast);
  const gap = slot - barWidth * abreast;
  const radius = Math.min(4, barWidth / 3);
  const bars = { ...frame, barWidth, spacing: gap, initialSpacing: gap / 2, disablePress: true };
  const inSlot = (row: number) =>
    series.map(({ values }, index) => ({ value: values[row] ?? 0, color: seriesColors[index] }));

  if (marks === 'stacks') {
    const stackData = slots.map((_, row) => ({ stacks: inSlot(row) }));
    return (
      <BarChart
        {...bars}
        stackData={stackData}
        stackBorderTopLeftRadius={radius}
        stackBorderTopRightRadius={radius}
      />
    );
  }
  const data = slots.flatMap((_, row) =>
    inSlot(row).map(({ value, color }, index) => ({
      value,
      frontColor: color,
      spacing: index === abreast - 1 ? gap : 0,
    })),
  );
  return (
    <BarChart
      {...bars}
      data={data}
      barBorderTopLeftRadius={radius}
      barBorderTopRightRadius={radius}
    />
  );
});
