import type { Campaign } from '@pipfold/domain/campaigns/model';
import { statusAt } from '@pipfold/domain/campaigns/status';
import type { Instant } from '@pipfold/domain/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/lib/data/useNow';

const TONES = {
  draft: 'warning',
  scheduled: 'info',
  sending: 'accent',
  live: 'success',
  ended: 'neutral',
  expired: 'neutral',
} as const;

function standingOf(campaign: Campaign, now: Instant) {
  const status = statusAt(campaign, now);
  if (campaign.kind !== 'pip') return status;
  if (status === 'live' && campaign.send?.state !== 'done') return 'sending';
  return status === 'ended' ? 'expired' : status;
}

type Props = { campaign: Campaign };

/** Where a campaign stands in its life cycle. */
export function StatusBadge({ campaign }: Props) {
  const { t } = useTranslation();
  const standing = standingOf(campaign, useNow());
  return <Badge label={t(`campaigns.status.${standing}`)} tone={TONES[standing]} />;
}
