import type { Audience } from '@pipfold/domain/audiences/model';
import type { Visibility } from '@pipfold/domain/campaigns/model';
import { dayOf, type Instant } from '@pipfold/domain/time';
import { t } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { describeAudience } from '@/channel/audiences/describeAudience';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import type { Fact } from './kindUi';

export const audienceFacts = (audience: Audience, visibility: Visibility): Fact[] => [
  { icon: Users, label: t('campaigns.facts.audience'), value: describeAudience(audience) },
  {
    icon: Eye,
    label: t('campaigns.facts.visibleTo'),
    value: t(`campaigns.facts.visibility.${visibility}`),
  },
];

export function endFacts(end: Instant | null, hasEnded: boolean, timeZone: string): Fact[] {
  if (end === null) return [];
  const closesADay = dayOf(end - 1, timeZone) !== dayOf(end, timeZone);
  const value = closesADay
    ? t('campaigns.facts.endOfDay', { date: formatDate(end - 1, timeZone) })
    : formatDateTime(end, timeZone);
  const label = t(hasEnded ? 'campaigns.facts.ended' : 'campaigns.facts.ends');
  return [{ icon: CalendarCheck, label, value }];
}

type Props = { facts: Fact[] };

/** A campaign's settings, in the review step and on its page. */
export function CampaignFacts({ facts }: Props) {
  return (
    <RowGroup>
      {facts.map(({ icon, label, value }) => (
        <View key={label} className="min-h-12 flex-row items-center gap-3 px-4 py-3">
          <Icon icon={icon} tone="muted" />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-4">
            <Text variant="label">{label}</Text>
            <Text variant="small" tone="muted" className="shrink">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
