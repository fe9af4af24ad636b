import type { Campaign } from '@pipfold/domain/campaigns/model';
import { hasCounts } from '@pipfold/domain/reports/figures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { BlockPanels } from './BlockPanels';
import { describeCampaign } from './describe/describeCampaign';
import { rangeText } from './describe/tables';
import { Headlines } from './Headlines';
import { useCampaignReport } from './queries';
import { ReportSkeleton } from './ReportSkeleton';

type Props = { campaign: Campaign };

/** The figures and charts of one pip, coupon or stamp card, over its whole life. */
export function CampaignResults({ campaign }: Props) {
  const { t } = useTranslation();
  const query = useCampaignReport(campaign);

  return (
    <Section title={t('reports.campaign.title')} hint={query.data && rangeText(query.data.range)}>
      <QueryView query={query} skeleton={<ReportSkeleton tiles={4} />}>
        {(report) => {
          const { headlines, blocks } = describeCampaign(campaign.kind, report);
          return hasCounts(report.counts) ? (
            <>
              <Headlines headlines={headlines} />
              <BlockPanels blocks={blocks} />
            </>
          ) : (
            <Panel>
              <EmptyState
                compact
                icon={ChartColumn}
                title={t('reports.campaign.noneTitle')}
                message={t(`reports.campaign.none.${campaign.kind}`)}
              />
            </Panel>
          );
        }}
      </QueryView>
    </Section>
  );
}
