import type { Campaign } from '@pipfold/domain/campaigns/model';
import type { RangeChoice } from '@pipfold/domain/reports/range';
import { useMemo } from 'react';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useOffice } from '@/lib/session/useOffice';

// A report takes a few dozen reads, so it is made afresh whenever its screen is shown.
const CURRENT = { staleTime: 0 };

export function useReport(range: RangeChoice) {
  const channelId = useOffice().channel.id;
  const figures = useOperationQuery(
    'report',
    { channelId, range },
    { ...CURRENT, keepPrevious: true },
  );
  const mix = useOperationQuery('reports.memberMix', { channelId }, CURRENT);

  return {
    data: useMemo(
      () => figures.data && mix.data && { ...figures.data, mix: mix.data },
      [figures.data, mix.data],
    ),
    error: figures.error ?? mix.error,
    refetch: () => Promise.all([figures.refetch(), mix.refetch()]),
    /** `data` is still that of the range before. */
    isChanging: figures.isPlaceholderData,
  };
}

export const useTeamReport = (range: RangeChoice) =>
  useOperationQuery(
    'reports.team',
    { channelId: useOffice().channel.id, range },
    { ...CURRENT, keepPrevious: true },
  );

export const useCampaignReport = ({ channelId, id }: Campaign) =>
  useOperationQuery('reports.campaign', { channelId, campaignId: id }, CURRENT);
