import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { BlockPanels } from './BlockPanels';
import type { ReportDescription } from './describe/describeReport';
import { Headlines } from './Headlines';
import { Insights } from './Insights';

function Chapter({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

type Props = { description: ReportDescription };

const Charts = memo(function Charts({ description: { isEmpty, chapters } }: Props) {
  return chapters.map(({ title, blocks }) => {
    // An empty range has said so once, and keeps only the blocks that have something to show.
    const shown = blocks.filter(({ empty }) => !(isEmpty && empty));
    return shown.length === 0 ? null : (
      <Chapter key={title} title={title}>
        <BlockPanels blocks={shown} />
      </Chapter>
    );
  });
});

/** A report on screen. Its headlines do not wait for the charts, which are slow to draw. */
export function ReportView({ description }: Props) {
  const { t } = useTranslation();
  const { headlines, insights } = description;
  const charted = useDeferredValue<ReportDescription | null>(description, null);

  return (
    <>
      <Headlines headlines={headlines} />
      {insights.length > 0 && (
        <Chapter title={t('reports.findings.title')}>
          <Insights insights={insights} />
        </Chapter>
      )}
      {charted && <Charts description={charted} />}
    </>
  );
}
