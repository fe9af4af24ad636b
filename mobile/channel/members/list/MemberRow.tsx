import type { ListedMember } from '@pipfold/domain/members/model';
import type { Instant } from '@pipfold/domain/time';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TierBadge } from '@/components/TierBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOffice } from '@/lib/session/useOffice';
import { lastVisitText } from '../lastVisitText';
import { MemberCells } from './MemberTable';
import { TagBadges } from './TagBadges';
import type { Selection } from './useSelection';

type Props = { member: ListedMember; now: Instant; selection: Selection };

function MemberLines({ member, now, selection }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {!selection.isActive && <Avatar name={member.displayName} />}
      <View className="flex-1 gap-1.5">
        <View className="gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text weight="medium" numberOfLines={1} className="flex-1">
              {member.displayName}
            </Text>
            {member.tier !== 'basic' && <TierBadge tier={member.tier} />}
          </View>
          <Text variant="small" tone="muted">
            {t('common.memberNo', { number: member.memberNo })} · {lastVisitText(member, now)}
          </Text>
        </View>
        {member.tags.length > 0 && <TagBadges tags={member.tags} />}
      </View>
    </>
  );
}

/** A member in the list. A press opens them, or ticks them while members are being selected. */
export function MemberRow(props: Props) {
  const { member, now, selection } = props;
  const { t } = useTranslation();
  const { isOwner } = useOffice();
  const isWide = useIsWide();
  const isSelected = selection.has(member);
  const toggle = () => selection.set([member], !isSelected);
  const open = () => router.push(`/office/member/${member.userId}`);

  return (
    <View className={clsx('flex-row items-center web:hover:bg-page', isSelected && 'bg-page')}>
      {isOwner && (isWide || selection.isActive) && (
        <View className="z-10 -me-3 ms-1">
          <Checkbox
            hideLabel
            label={t('members.select.member', { name: member.displayName })}
            value={isSelected}
            onChange={toggle}
          />
        </View>
      )}
      <Pressable
        role="button"
        onPress={selection.isActive ? toggle : open}
        onLongPress={isOwner ? toggle : undefined}
        className="flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        {isWide ? <MemberCells member={member} now={now} /> : <MemberLines {...props} />}
      </Pressable>
    </View>
  );
}
