import type { Campaign } from '@pipfold/domain/campaigns/model';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { describeAudience } from '@/channel/audiences/describeAudience';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { CampaignIcon } from './CampaignIcon';
import { describeTiming } from './describeTiming';
import { campaignHref } from './hrefs';
import { StatusBadge } from './StatusBadge';

const ROW = 'flex-row items-center gap-6 px-4';
const WIDTHS = { campaign: 'flex-[3]', audience: 'flex-[2]', when: 'w-36', status: 'w-24' };
const COLUMNS = ['campaign', 'audience', 'when', 'status'] as const;

/** The headings over a table of campaigns. */
export function CampaignTableHead() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={clsx(ROW, '-mb-1 pt-2')}>
      {COLUMNS.map((column) => (
        <Text key={column} variant="overline" tone="muted" className={WIDTHS[column]}>
          {t(`campaigns.list.${column}`)}
        </Text>
      ))}
    </View>
  );
}

type Props = { campaign: Campaign };

/** A campaign in the back office's table. */
export function CampaignTableRow({ campaign }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const now = useNow();
  const { title, draft, recipientCount: count } = campaign;

  return (
    <Pressable
      role="button"
      onPress={() => router.push(campaignHref(campaign))}
      className={clsx(ROW, 'min-h-16 py-3 hover:bg-page active:bg-sunken')}
    >
      <View className={clsx(WIDTHS.campaign, 'flex-row items-center gap-3')}>
        <CampaignIcon campaign={campaign} />
        <Text variant="label" numberOfLines={2} className="flex-1">
          {title || t('campaigns.untitled')}
        </Text>
      </View>
      <View className={WIDTHS.audience}>
        <Text variant="small" numberOfLines={1}>
          {describeAudience(draft.audience)}
        </Text>
        {count !== null && count > 0 && (
          <Text variant="caption" tone="muted">
            {t('campaigns.members', { count })}
          </Text>
        )}
      </View>
      <Text variant="small" tone="muted" className={WIDTHS.when}>
        {describeTiming(campaign, now, timeZone)}
      </Text>
      <View className={WIDTHS.status}>
        <StatusBadge campaign={campaign} />
      </View>
    </Pressable>
  );
}
