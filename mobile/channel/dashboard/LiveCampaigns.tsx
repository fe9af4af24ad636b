import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { CampaignRow } from '../campaigns/CampaignRow';
import { useLiveCampaigns } from './queries';

const openCampaigns = () => router.navigate('/office/campaigns');

/** The latest of the campaigns that are running now. */
export function LiveCampaigns() {
  const { t } = useTranslation();
  const empty = (
    <Panel>
      <EmptyState
        compact
        icon={Megaphone}
        title={t('dashboard.campaigns.none')}
        message={t('dashboard.campaigns.noneHint')}
        action={{ label: t('dashboard.campaigns.create'), onPress: openCampaigns }}
      />
    </Panel>
  );

  return (
    <Section
      className="pb-3"
      title={t('dashboard.campaigns.title')}
      action={{ label: t('dashboard.campaigns.all'), onPress: openCampaigns }}
    >
      <QueryView query={useLiveCampaigns()} empty={empty}>
        {(campaigns) => (
          <RowGroup>
            {campaigns.map((campaign) => (
              <CampaignRow key={campaign.id} campaign={campaign} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
