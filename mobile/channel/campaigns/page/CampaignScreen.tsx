import { isPublished } from '@pipfold/domain/campaigns/model';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOffice } from '@/lib/session/useOffice';
import { campaignHref } from '../hrefs';
import { kindIcons } from '../kindIcons';
import { useCampaign } from '../queries';
import { StatusBadge } from '../StatusBadge';
import { CampaignOverview } from './CampaignOverview';

/** The page of one campaign, of any kind. */
export function CampaignScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const query = useCampaign(useLocalSearchParams<{ campaignId: string }>().campaignId);
  // An owner of two channels may read the other's campaign, but cannot act on it from here.
  const data = query.data && (query.data.channelId === channel.id ? query.data : null);

  return (
    <Screen
      title={data?.title || t('campaigns.page.title')}
      subtitle={data ? t(`campaigns.kind.${data.kind}.name`) : undefined}
      actions={data && <StatusBadge campaign={data} />}
      width="wide"
    >
      <QueryView
        query={{ data, error: query.error, refetch: query.refetch }}
        empty={
          <EmptyState
            icon={kindIcons.pip}
            title={t('campaigns.page.missing')}
            action={{
              label: t('campaigns.page.toList'),
              onPress: () => router.dismissTo('/office/campaigns'),
            }}
          />
        }
      >
        {(campaign) =>
          isPublished(campaign) ? (
            <CampaignOverview campaign={campaign} />
          ) : (
            <EmptyState
              icon={kindIcons[campaign.kind]}
              title={t('campaigns.page.isDraft')}
              action={{
                label: t('common.edit'),
                onPress: () => router.replace(campaignHref(campaign)),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
