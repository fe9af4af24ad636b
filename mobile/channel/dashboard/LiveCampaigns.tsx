import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { CampaignRow } from '../campaigns/CampaignRow';
import { ListPanel } from './ListPanel';
import { useLiveCampaigns } from './queries';

const onPress = () => router.navigate('/office/campaigns');

/** The latest of the campaigns that are running now. */
export function LiveCampaigns() {
  const { t } = useTranslation();
  return (
    <QueryView query={useLiveCampaigns()}>
      {(campaigns) => (
        <ListPanel
          title={t('dashboard.campaigns.title')}
          action={{ label: t('dashboard.campaigns.all'), onPress }}
        >
          {campaigns.map((campaign) => (
            <CampaignRow key={campaign.id} campaign={campaign} />
          ))}
          {campaigns.length === 0 && (
            <EmptyState
              compact
              icon={Megaphone}
              title={t('dashboard.campaigns.none')}
              message={t('dashboard.campaigns.noneHint')}
              action={{ label: t('dashboard.campaigns.create'), onPress }}
            />
          )}
        </ListPanel>
      )}
    </QueryView>
  );
}
