import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Stamp from 'lucide-react-native/icons/stamp';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatDateTime, formatRelative } from '@/lib/format/dates';
import { formatSigned } from '@/lib/format/numbers';
import { activitySentence, pointsOf } from './activitySentence';
import { Badge } from './ui/Badge';
import { IconDisc } from './ui/IconDisc';
import { Text } from './ui/Text';
import { useTextScale } from './ui/useTextScale';
import type { Tone } from './ui/tones';

const LOOKS: Record<ActivityEntry['kind'], { icon: LucideIcon; tone: Tone }> = {
  joined: { icon: UserPlus, tone: 'info' },
  left: { icon: UserMinus, tone: 'neutral' },
  visited: { icon: Store, tone: 'neutral' },
  checkedIn: { icon: MapPinCheck, tone: 'info' },
  collected: { icon: Ticket, tone: 'accent' },
  redeemed: { icon: TicketCheck, tone: 'accent' },
  stamped: { icon: Stamp, tone: 'warning' },
  rewarded: { icon: Gift, tone: 'success' },
  pointsAdjusted: { icon: Coins, tone: 'success' },
  undone: { icon: Undo2, tone: 'neutral' },
};

// Where the sentence would have less room than this, the points go below it.
const SENTENCE_ROOM = 88;
const ROW = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';

type Props = {
  entry: ActivityEntry;
  /** The channel's zone. Without it, times are the phone's. */
  timeZone?: string;
  /** Gives the time as "5 min ago". */
  now?: number;
  member?: string;
  cashier?: string;
  /** Sets name, sentence and time side by side, as a table's row. */
  inColumns?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** One activity entry as a sentence, with its time and points. It brings its own padding. */
export function ActivityRow({
  entry,
  timeZone,
  now,
  member,
  cashier,
  inColumns,
  trailing,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const flexBasis = SENTENCE_ROOM * useTextScale();
  const points = pointsOf(entry);
  const time = now
    ? formatRelative(Math.min(entry.at, now), now)
    : formatDateTime(entry.at, timeZone);

  const content = (
    <>
      <IconDisc {...LOOKS[entry.kind]} size={36} />
      <View className={clsx('flex-1', inColumns ? 'flex-row items-center gap-4' : 'gap-0.5')}>
        {member ? (
          <Text variant="label" numberOfLines={1} className={clsx(inColumns && 'w-1/5')}>
            {member}
          </Text>
        ) : null}
        <View className={clsx('flex-row items-center gap-x-2', inColumns ? 'flex-1' : 'flex-wrap')}>
          <Text
            variant={member ? 'small' : 'label'}
            tone={entry.undone ? 'muted' : 'ink'}
            className={clsx('shrink', entry.undone && 'line-through')}
            style={!inColumns && { flexGrow: 1, flexBasis }}
          >
            {activitySentence(entry)}
          </Text>
          {entry.undone && <Badge label={t('activity.undone')} />}
          {!entry.undone && points !== 0 && (
            <Text variant="label" tone={points > 0 ? 'success' : 'danger'}>
              {formatSigned(points)} {t('common.pointsUnit', { count: Math.abs(points) })}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted" className={clsx(inColumns && 'w-1/4')}>
          {cashier ? `${time} · ${t('activity.by', { name: cashier })}` : time}
        </Text>
      </View>
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={clsx(ROW, 'hover:bg-page active:bg-sunken')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
