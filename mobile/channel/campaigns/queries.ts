import type { Campaign, CampaignKind, CampaignStatus } from '@pipfold/domain/campaigns/model';
import { useQuery } from '@tanstack/react-query';
import { readQuery } from '@/lib/data/readQuery';
import { useDoc } from '@/lib/data/useDoc';
import { useLivePagedList } from '@/lib/data/useLivePagedList';
import { useOffice } from '@/lib/session/useOffice';

const PAGE_SIZE = 25;

export const useCampaign = (id: string | null) => useDoc('campaigns', id, { live: true });

export const useCampaigns = (kind: CampaignKind, status: CampaignStatus | null) =>
  useLivePagedList('campaigns', {
    where: [
      ['channelId', '==', useOffice().channel.id],
      ['kind', '==', kind],
      ...(status ? [['status', '==', status] as const] : []),
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: PAGE_SIZE,
  });

/** Read once each time an editor opens. A cached draft would be saved over a newer one. */
export const useCampaignAtOpening = (id: string | undefined) =>
  useQuery({
    ...readQuery<Campaign | null>(id ? { collection: 'campaigns', id } : null, {}),
    staleTime: 'static',
    gcTime: 0,
  });
