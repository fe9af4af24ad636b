import type { Campaign } from '@pipfold/domain/campaigns/model';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { CampaignIcon } from './CampaignIcon';
import { describeTiming } from './describeTiming';
import { campaignHref } from './hrefs';
import { StatusBadge } from './StatusBadge';

type Props = { campaign: Campaign };

/** A campaign in a narrow list. */
export function CampaignRow({ campaign }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const { title, recipientCount: count } = campaign;
  const details = compact([
    describeTiming(campaign, useNow(), timeZone),
    count && t('campaigns.members', { count }),
  ]);

  return (
    <ListRow
      leading={<CampaignIcon campaign={campaign} />}
      title={title || t('campaigns.untitled')}
      subtitle={details.join(' · ')}
      trailing={<StatusBadge campaign={campaign} />}
      onPress={() => router.push(campaignHref(campaign))}
    />
  );
}
