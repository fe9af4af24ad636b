import type { InboxItem } from '@pipfold/domain/inbox/model';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useNow } from '@/lib/data/useNow';
import { formatRelative } from '@/lib/format/dates';
import { ChannelLogo } from './ChannelLogo';
import { Picture } from './Picture';
import { Badge } from './ui/Badge';
import { IconDisc } from './ui/IconDisc';
import { Text } from './ui/Text';
import type { Tone } from './ui/tones';

const MARKS: Record<InboxItem['kind'], { icon: LucideIcon; tone: Tone } | null> = {
  pip: null,
  test: { icon: FlaskConical, tone: 'info' },
  expiring: { icon: Clock, tone: 'warning' },
  withdrawn: { icon: Ban, tone: 'danger' },
  stampReady: { icon: Gift, tone: 'success' },
  added: { icon: UserPlus, tone: 'info' },
  ownershipOffered: { icon: KeyRound, tone: 'info' },
  closed: { icon: Ban, tone: 'danger' },
};

const ROW = 'flex-row items-start gap-3 p-4';
// As tall as the two lines beside it, so that a row keeps its height when the picture arrives.
const THUMBNAIL = 'h-10 w-16 rounded-lg';

type Props = {
  item: Pick<InboxItem, 'channel' | 'kind' | 'title' | 'body' | 'sentAt' | 'readAt'>;
  imageUrl?: string | null;
  /** Set once the offer that the item is about can no longer be had. */
  outcome?: 'ended' | 'used';
  onPress?: () => void;
};

/** One message, as the Inbox lists it and as the pip editor previews it. */
export function InboxRow({ item, imageUrl, outcome, onPress }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const mark = MARKS[item.kind];
  const isUnread = item.readAt === null;

  const content = (
    <>
      <View>
        <ChannelLogo channel={item.channel} size={44} />
        {mark && (
          <View className="absolute -bottom-[8px] -end-[8px] rounded-full border-2 border-surface">
            <IconDisc {...mark} size={24} />
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5 ps-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="caption" weight="medium" tone="muted" numberOfLines={1} className="flex-1">
            {item.channel.name}
          </Text>
          <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
            {formatRelative(Math.min(item.sentAt, now), now)}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('inbox.unread')}
              className="size-2 rounded-full bg-accent"
            />
          )}
        </View>
        <Text
          weight={isUnread ? 'semibold' : 'regular'}
          tone={outcome ? 'muted' : 'ink'}
          numberOfLines={2}
        >
          {item.title}
        </Text>
        <View className="flex-row gap-3">
          <Text
            variant="small"
            tone="muted"
            numberOfLines={item.kind === 'pip' ? 2 : undefined}
            className="flex-1"
          >
            {item.body}
          </Text>
          {imageUrl ? (
            <Picture url={imageUrl} className={clsx(THUMBNAIL, outcome && 'opacity-50')} />
          ) : null}
        </View>
        {outcome && (
          <View className="pt-1.5">
            <Badge label={t(`inbox.outcome.${outcome}`)} />
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW, 'hover:bg-page active:bg-sunken')}
    >
      {content}
    </Pressable>
  );
}
