import type { Campaign } from '@pipfold/domain/campaigns/model';
import type { RangeChoice } from '@pipfold/domain/reports/range';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useOffice } from '@/lib/session/useOffice';

// A report takes a few dozen reads, so it is made afresh whenever its screen is shown.
const CURRENT = { staleTime: 0 };

export const useReport = (range: RangeChoice) =>
  useOperationQuery(
    'report',
    { channelId: useOffice().channel.id, range },
    { ...CURRENT, keepPrevious: true },
  );

export const useTeamReport = (range: RangeChoice) =>
  useOperationQuery(
    'reports.team',
    { channelId: useOffice().channel.id, range },
    { ...CURRENT, keepPrevious: true },
  );

export const useCampaignReport = ({ channelId, id }: Campaign) =>
  useOperationQuery('reports.campaign', { channelId, campaignId: id }, CURRENT);
