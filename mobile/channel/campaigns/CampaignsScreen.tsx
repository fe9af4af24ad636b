import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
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
  const newButton = segment !== 'automatic' && (
    <Button
      icon={Plus}
      label={t(`campaigns.kind.${segment}.new`)}
      className={isWide ? undefined : 'flex-1'}
      onPress={() => router.push(newCampaignHref(segment))}
    />
  );

  return (
    <Screen
      root
      title={t('campaigns.title')}
      width="wide"
      scroll={false}
      actions={isWide && newButton}
      footer={!isWide && newButton}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="max-w-narrow shrink-0 grow-0"
        contentContainerClassName="grow px-4 pb-2"
      >
        <Segmented
          label={t('campaigns.show')}
          options={SEGMENTS.map((value) => ({
            value,
            label: t(
              value === 'automatic' ? 'campaigns.automatic' : `campaigns.kind.${value}.list`,
            ),
          }))}
          className="grow"
          value={segment}
          onChange={(chosen) => router.setParams({ show: chosen })}
        />
      </ScrollView>
      {segment === 'automatic' ? (
        <ScrollView contentContainerClassName="px-4 pb-8 pt-3">
          <AutomationList />
        </ScrollView>
      ) : (
        <CampaignList key={segment} kind={segment} />
      )}
    </Screen>
  );
}
