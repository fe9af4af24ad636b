import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { BarList } from './charts/BarList';
import { DataTable } from './charts/DataTable';
import { Donut } from './charts/Donut';
import { Funnels } from './charts/Funnels';
import { HeatMap } from './charts/HeatMap';
import { PlotChart } from './charts/PlotChart';
import type { Block } from './describe/description';

type Props = { block: Block };

/** How each kind is drawn, and for a list, how many rows it shows until asked for all. */
const VIEWS: Record<Block['chart'], { Chart: ComponentType<Props>; firstRows?: number }> = {
  level: { Chart: PlotChart },
  lines: { Chart: PlotChart },
  columns: { Chart: PlotChart },
  stacked: { Chart: PlotChart },
  donut: { Chart: Donut },
  heat: { Chart: HeatMap },
  bars: { Chart: BarList, firstRows: 5 },
  funnels: { Chart: Funnels, firstRows: 3 },
  table: { Chart: DataTable, firstRows: 12 },
};

/** One block of a report: a chart, the table behind it, and what to do about it. */
function BlockPanel({ block, headingLevel }: Props & { headingLevel: number }) {
  const { t } = useTranslation();
  const [asTable, setAsTable] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const { title, summary, rows, empty, action } = block;
  const { Chart, firstRows = rows.length } = VIEWS[asTable ? 'table' : block.chart];
  // The button would take the room of the one row that it hid.
  const isLong = rows.length > firstRows + 1;

  return (
    <Panel
      role="group"
      aria-label={title}
      className={clsx('shrink grow', block.fullWidth ? 'w-full' : 'w-[420px] max-w-full')}
    >
      <View className="flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading" aria-level={headingLevel}>
            {title}
          </Text>
          {summary ? (
            <Text variant="small" tone="muted">
              {summary}
            </Text>
          ) : null}
        </View>
        {!empty && block.chart !== 'table' && (
          <View className="-me-2.5 -mt-2.5">
            <IconButton
              variant="plain"
              icon={asTable ? ChartColumn : Table2}
              label={t(asTable ? 'reports.chart.showChart' : 'reports.chart.showTable', { title })}
              onPress={() => setAsTable(!asTable)}
            />
          </View>
        )}
      </View>
      {empty ? (
        <View className="grow justify-center rounded-input bg-page px-4 py-6">
          <Text variant="small" tone="muted" className="text-center">
            {empty}
          </Text>
        </View>
      ) : (
        <Chart block={isLong && !showsAll ? { ...block, rows: rows.slice(0, firstRows) } : block} />
      )}
      {isLong && !empty && (
        <Button
          variant="ghost"
          size="sm"
          className="-my-2"
          label={
            showsAll
              ? t('reports.chart.showFewer')
              : t('reports.chart.showAll', { count: rows.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {action && (
        <Button
          variant="tinted"
          size="sm"
          className="max-w-full self-start"
          label={action.label}
          onPress={() => router.push(action.href)}
        />
      )}
    </Panel>
  );
}

/** Blocks two abreast where there is room. One left over takes the whole row. */
export function BlockPanels({
  blocks,
  headingLevel = 3,
}: {
  blocks: Block[];
  headingLevel?: number;
}) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {blocks.map((block, index) => (
        <BlockPanel key={`${index} ${block.title}`} block={block} headingLevel={headingLevel} />
      ))}
    </View>
  );
}
