import { memo, type ReactNode } from 'react';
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

/** A report on screen. Its charts are drawn again only when the figures change. */
export const ReportView = memo(function ReportView({ description }: Props) {
  const { t } = useTranslation();
  const { isEmpty, headlines, insights } = description;
  // An empty range has said so once, and keeps only the blocks that have something to show.
  const chapters = description.chapters
    .map(({ title, blocks }) => ({
      title,
      blocks: blocks.filter(({ empty }) => !(isEmpty && empty)),
    }))
    .filter(({ blocks }) => blocks.length > 0);

  return (
    <>
      <Headlines headlines={headlines} />
      {insights.length > 0 && (
        <Chapter title={t('reports.findings.title')}>
          <Insights insights={insights} />
        </Chapter>
      )}
      {chapters.map(({ title, blocks }) => (
        <Chapter key={title} title={title}>
          <BlockPanels blocks={blocks} />
        </Chapter>
      ))}
    </>
  );
});
