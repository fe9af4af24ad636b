import { memo } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { useChartColors } from '@/lib/theme/useColors';
import { barWidthIn, type Plot } from './plot';

/** Room above the top rule, so that a line along it is not cut in half. */
const HEADROOM = 8;

type Props = { plot: Plot; width: number; height: number };

const bareChart = ({ plot: { scale }, width, height }: Props) => ({
  width,
  height,
  maxValue: scale.max - scale.min,
  disableScroll: true,
  endSpacing: 0,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: HEADROOM,
  xAxisThickness: 0,
});

function Lines(props: Props) {
  const colors = useChartColors();
  const slot = props.width / props.plot.slots.length;
  const dataSet = props.plot.series.map(({ values }, index) => ({
    data: values.map((value) => ({ value: value - props.plot.scale.min })),
    color: colors[index],
    startFillColor: colors[index],
    endFillColor: colors[index],
    startOpacity: 0.22,
    endOpacity: 0.02,
  }));

  return (
    <LineChart
      {...bareChart(props)}
      areaChart
      hideDataPoints
      thickness={2}
      dataSet={dataSet}
      spacing={slot}
      initialSpacing={slot / 2}
    />
  );
}

function Bars(props: Props) {
  const { marks, series, slots } = props.plot;
  const colors = useChartColors();
  const slot = props.width / slots.length;
  const abreast = marks === 'stacks' ? 1 : series.length;
  const barWidth = barWidthIn(slot, abreast);
  const gap = slot - barWidth * abreast;
  const radius = Math.min(4, barWidth / 3);

  const bySlot = slots.map((_, row) =>
    series.map(({ values }, index) => ({ value: values[row] ?? 0, color: colors[index] })),
  );
  const stacked = () => ({
    stackData: bySlot.map((stacks) => ({ stacks })),
    stackBorderTopLeftRadius: radius,
    stackBorderTopRightRadius: radius,
  });
  const sideBySide = () => ({
    data: bySlot.flatMap((bars) =>
      bars.map(({ value, color }, index) => ({
        value,
        frontColor: color,
        spacing: index === abreast - 1 ? gap : 0,
      })),
    ),
    barBorderTopLeftRadius: radius,
    barBorderTopRightRadius: radius,
  });

  return (
    // A browser applies the chart's own `initialSpacing` twice.
    <View style={{ left: gap / 2 }}>
      <BarChart
        {...bareChart(props)}
        {...(marks === 'stacks' ? stacked() : sideBySide())}
        disablePress
        width={props.width - gap / 2}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
      />
    </View>
  );
}

/** A plot's bars or lines. They are not drawn again while a finger moves over them. */
export const PlotMarks = memo(function PlotMarks(props: Props) {
  return (
    <View style={{ height: props.height, top: -HEADROOM }}>
      {props.plot.marks === 'lines' ? <Lines {...props} /> : <Bars {...props} />}
    </View>
  );
});
