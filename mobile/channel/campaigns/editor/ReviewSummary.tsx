import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import type { Review } from '@pipfold/domain/campaigns/operations';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';

type Props = { kind: CampaignKind; review: Review };

/** To how many a campaign goes, and when. */
export function ReviewSummary({ kind, review }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const { recipientCount, heldBackCount, startsAt } = review;
  const isScheduled = review.status === 'scheduled';
  const freezes = kind === 'pip' || review.visibility === 'granted';

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={isScheduled ? CalendarClock : Send} size={48} />
        <View className="flex-1">
          <Text variant="title">
            {t(kind === 'pip' ? 'campaigns.review.goesTo' : 'campaigns.review.offeredTo', {
              count: recipientCount - heldBackCount,
            })}
          </Text>
          <Text variant="small" tone="muted">
            {isScheduled
              ? t('campaigns.review.later', { date: formatDateTime(startsAt, timeZone) })
              : t('campaigns.review.now')}
          </Text>
        </View>
      </View>
      {kind === 'pip' && recipientCount === 0 && (
        <Notice message={t('campaigns.review.noMembers')} />
      )}
      {heldBackCount > 0 && (
        <Notice message={t('campaigns.review.heldBack', { count: heldBackCount })} />
      )}
      {isScheduled && freezes && <Notice message={t('campaigns.review.frozen')} />}
    </Panel>
  );
}
