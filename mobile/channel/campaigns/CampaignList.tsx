import type { CampaignKind, CampaignStatus } from '@pipfold/domain/campaigns/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useIsWide } from '@/components/ui/useIsWide';
import { CampaignRow } from './CampaignRow';
import { CampaignTableHead, CampaignTableRow } from './CampaignTableRow';
import { newCampaignHref } from './hrefs';
import { kindIcons } from './kindIcons';
import { useCampaigns } from './queries';

const FILTERS = [null, 'live', 'scheduled', 'draft', 'ended'] as const;

type Props = { kind: CampaignKind };

/** A channel's campaigns of one kind, latest first. */
export function CampaignList({ kind }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [status, setStatus] = useState<CampaignStatus | null>(null);
  const campaigns = useCampaigns(kind, status);
  const hasNone = status === null && campaigns.data?.length === 0;
  const Row = isWide ? CampaignTableRow : CampaignRow;

  const header = (
    <>
      <ChipRow>
        {FILTERS.map((filter) => (
          <Chip
            key={String(filter)}
            label={filter ? t(`campaigns.list.filter.${filter}`) : t('common.all')}
            selected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </ChipRow>
      {isWide && Boolean(campaigns.data?.length) && <CampaignTableHead />}
    </>
  );

  const empty = hasNone ? (
    <EmptyState
      icon={kindIcons[kind]}
      title={t(`campaigns.kind.${kind}.emptyTitle`)}
      message={t(`campaigns.kind.${kind}.emptyMessage`)}
      action={{
        label: t('campaigns.list.makeFirst'),
        onPress: () => router.push(newCampaignHref(kind)),
      }}
    />
  ) : (
    <EmptyState
      icon={kindIcons[kind]}
      title={t('campaigns.list.noMatch')}
      action={{ label: t('campaigns.list.showAll'), onPress: () => setStatus(null) }}
      compact
    />
  );

  return (
    <PagedList
      query={campaigns}
      keyOf={({ id }) => id}
      renderItem={(campaign) => <Row campaign={campaign} />}
      header={!hasNone && header}
      empty={empty}
      grouped
    />
  );
}
