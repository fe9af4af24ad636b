import type { Guest } from '@pipfold/domain/counter/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TierBadge } from '@/components/TierBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/data/useNow';
import { formatRelative } from '@/lib/format/dates';

const LONGEST_LARGE_NAME = 16;

type Props = { guest: Guest };

/** Who is at the till. It is as tall as the verdict that replaces it, so no button moves. */
export function GuestHeader({ guest }: Props) {
  const { t } = useTranslation();
  const now = useNow();

  function lastSeen() {
    if (guest.lastVisitAt === null) return t('scan.guest.firstVisit');
    if (guest.visitedToday) return t('scan.guest.hereToday');
    return t('scan.guest.lastVisit', { when: formatRelative(guest.lastVisitAt, now) });
  }

  return (
    <View className="min-h-36 flex-row items-center gap-4 rounded-sheet border border-line bg-surface p-4">
      <Avatar name={guest.displayName} size={56} />
      <View className="flex-1 gap-1">
        <Text
          variant={guest.displayName.length > LONGEST_LARGE_NAME ? 'title' : 'display'}
          numberOfLines={2}
        >
          {guest.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <TierBadge tier={guest.tier} />
          <Text weight="medium">{t('common.points', { count: guest.points })}</Text>
        </View>
        <Text variant="small" tone="muted">
          {t('common.memberNo', { number: guest.memberNo })} · {lastSeen()}
        </Text>
      </View>
    </View>
  );
}
