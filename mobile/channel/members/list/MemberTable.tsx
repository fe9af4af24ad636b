import type { ListedMember } from '@pipfold/domain/members/model';
import type { Instant } from '@pipfold/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TierBadge } from '@/components/TierBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { useOffice } from '@/lib/session/useOffice';
import { lastVisitText } from '../lastVisitText';
import { TagBadges } from './TagBadges';

const COLUMNS = {
  member: 'min-w-36 flex-[3]',
  tags: 'flex-[3]',
  tier: 'w-20',
  points: 'w-16 pe-3 text-right',
  lastVisit: 'w-[12%] min-w-24',
  joined: 'hidden w-24 xl:flex',
};

const NAMES = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

/** The names of the table's columns, after its box for selecting all. */
export function MemberTableHead({ checkbox }: { checkbox: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 min-h-11 flex-row items-center border-x border-transparent">
      {checkbox && <View className="-me-3 ms-1">{checkbox}</View>}
      <View className="flex-1 flex-row gap-3 px-4">
        {NAMES.map((name) => (
          <Text key={name} variant="overline" tone="muted" className={COLUMNS[name]}>
            {t(`members.column.${name}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A member across the table's columns. */
export function MemberCells({ member, now }: { member: ListedMember; now: Instant }) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  return (
    <>
      <View className={`${COLUMNS.member} flex-row items-center gap-3`}>
        <Avatar name={member.displayName} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="caption" tone="muted">
            {t('common.memberNo', { number: member.memberNo })}
          </Text>
        </View>
      </View>
      <View className={COLUMNS.tags}>
        <TagBadges tags={member.tags} />
      </View>
      <View className={COLUMNS.tier}>
        <TierBadge tier={member.tier} />
      </View>
      <Text variant="label" className={COLUMNS.points}>
        {formatNumber(member.points)}
      </Text>
      <Text
        variant="small"
        tone={member.lastVisitAt ? 'ink' : 'muted'}
        className={COLUMNS.lastVisit}
      >
        {lastVisitText(member, now)}
      </Text>
      <Text variant="small" tone="muted" className={COLUMNS.joined}>
        {formatDate(member.joinedAt, timeZone)}
      </Text>
    </>
  );
}
