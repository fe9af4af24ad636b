import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { useOperation } from '@/lib/api/useOperation';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { haptic } from '@/lib/platform/haptics';
import { campaignPageHref, type EditorParams } from '../hrefs';
import { leaveEditor } from './leaveEditor';
import type { Autosave } from './useAutosave';

/** The server's review of a finished draft, and the way to publish it. */
export function usePublishing(campaign: CampaignWithDraft, inReview: boolean, autosave: Autosave) {
  const { then } = useLocalSearchParams<EditorParams>();
  const review = useOperationQuery('campaigns.review', inReview ? campaign : null, {
    staleTime: 0,
  });
  const status = review.data?.status ?? 'live';

  const publish = useOperation('campaigns.publish', {
    onError: () => autosave.resume(),
    onSuccess() {
      haptic('success');
      toast(t(`campaigns.editor.${status}`), { tone: 'success' });
    },
  });
  // Given to `mutate`, so that it is dropped if the owner has left in the meantime.
  const leave = () =>
    leaveEditor(then === 'back' ? undefined : campaignPageHref(campaign.campaignId));

  return {
    review,
    status,
    canStart: review.isSuccess && review.isFetchedAfterMount,
    error: publish.error,
    isPending: publish.isPending,
    forgetError: publish.reset,
    start: () => autosave.suspendFor(() => publish.mutate(campaign, { onSuccess: leave })),
  };
}

export type Publishing = ReturnType<typeof usePublishing>;
