import type { Campaign } from '@pipfold/domain/campaigns/model';
import type { RangeChoice } from '@pipfold/domain/reports/range';
import { MINUTE } from '@pipfold/domain/time';
import { useMemo } from 'react';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { failuresOf } from '@/lib/data/failuresOf';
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
    ...failuresOf([figures, mix]),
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

/** How often a running campaign's figures are read again while its page is in view. */
export const RESULTS_REFRESH = MINUTE;

export const useCampaignReport = ({ channelId, id, status }: Campaign) =>
  useOperationQuery(
    'reports.campaign',
    { channelId, campaignId: id },
    { ...CURRENT, refetchInterval: status === 'live' && RESULTS_REFRESH },
  );
