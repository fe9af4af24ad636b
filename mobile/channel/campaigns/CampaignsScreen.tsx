import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useIsWide } from '@/components/ui/useIsWide';
import { AutomationList } from './automations/AutomationList';
import { CampaignList } from './CampaignList';
import { newCampaignHref } from './hrefs';

const SEGMENTS = ['pip', 'coupon', 'stampCard', 'automatic'] as const;

/** All of a channel's pips, coupons, stamp cards and automatic pips. */
export function CampaignsScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const segment = SEGMENTS.find((each) => each === show) ?? 'pip';
  const kind = segment === 'automatic' ? 'pip' : segment;
  const create = () => router.push(newCampaignHref(kind));
  const NewButton = isWide ? Button : IconButton;

  return (
    <Screen
      root
      title={t('campaigns.title')}
      width="wide"
      scroll={false}
      actions={
        <NewButton
          icon={Plus}
          label={t(`campaigns.kind.${kind}.new`)}
          variant="primary"
          onPress={create}
        />
      }
    >
      <View className="max-w-narrow px-4 pb-2">
        <Segmented
          label={t('campaigns.show')}
          options={SEGMENTS.map((value) => ({
            value,
            label: t(
              value === 'automatic' ? 'campaigns.automatic' : `campaigns.kind.${value}.list`,
            ),
          }))}
          value={segment}
          onChange={(chosen) => router.setParams({ show: chosen })}
        />
      </View>
      {segment === 'automatic' ? (
        <ScrollView contentContainerClassName="px-4 pb-8 pt-3">
          <AutomationList />
        </ScrollView>
      ) : (
        <CampaignList key={kind} kind={kind} onCreate={create} />
      )}
    </Screen>
  );
}
