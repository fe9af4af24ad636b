import type { CampaignKind, Drafts } from '@pipfold/domain/campaigns/model';
import { isRefusal } from '@pipfold/domain/refusals';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import { audienceFacts, CampaignFacts, endFacts } from '../CampaignFacts';
import type { KindUi } from '../kindUi';
import { ReviewSummary } from './ReviewSummary';
import type { Publishing } from './usePublishing';

type Props<Kind extends CampaignKind> = {
  ui: KindUi<Kind>;
  campaignId: string;
  draft: Drafts[Kind];
  review: Publishing['review'];
};

/** What Publish would do, as the server has worked it out. */
export function ReviewStep<Kind extends CampaignKind>({
  ui,
  campaignId,
  draft,
  review,
}: Props<Kind>) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const facts = ui.facts(draft, channel);
  if (isRefusal(review.error)) return <CampaignFacts facts={facts} />;

  return (
    <QueryView query={review}>
      {(planned) => (
        <>
          <ReviewSummary kind={ui.kind} review={planned} />
          <CampaignFacts
            facts={[
              ...audienceFacts(draft.audience, planned.visibility),
              ...endFacts(planned.endsAt, false, channel.timeZone),
              ...facts,
            ]}
          />
          {ui.ReviewExtras && <ui.ReviewExtras campaignId={campaignId} draft={draft} />}
          <Text variant="caption" tone="muted" className="text-center">
            {t(planned.endsAt ? 'campaigns.review.final' : 'campaigns.review.finalWithoutEnd')}
          </Text>
        </>
      )}
    </QueryView>
  );
}
