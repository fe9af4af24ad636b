import type { Member } from '@pipfold/domain/members/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TierBadge } from '@/components/TierBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Grid } from '@/components/ui/Grid';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { useNow } from '@/lib/data/useNow';
import { formatDate } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import { lastVisitText } from '../lastVisitText';

/** With less room than this, the name goes under the avatar. */
const NAME_WIDTH = 200;

type Props = { member: Member };

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="grow gap-0.5 rounded-input bg-page px-3 py-2.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

/** Who a member is, and when they joined and last came. */
export function MemberProfile({ member }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const now = useNow();
  const textScale = useTextScale();

  return (
    <Panel>
      <View className="flex-row flex-wrap items-center gap-4 pb-1">
        <Avatar name={member.displayName} size={64} />
        <View className="shrink grow gap-1" style={{ flexBasis: NAME_WIDTH * textScale }}>
          <Text variant="title" role="heading" aria-level={2}>
            {member.displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text tone="muted" selectable>
              {t('common.memberNo', { number: member.memberNo })}
            </Text>
            <TierBadge tier={member.tier} />
          </View>
        </View>
      </View>
      <Grid minItemWidth={112} maxColumns={2} gap={8}>
        <Fact label={t('members.column.lastVisit')} value={lastVisitText(member, now)} />
        <Fact label={t('members.column.joined')} value={formatDate(member.joinedAt, timeZone)} />
      </Grid>
    </Panel>
  );
}
