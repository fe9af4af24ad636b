import type { Highlight } from '@pipfold/domain/wallet/highlights';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { formatRelative } from '@/lib/format/dates';

const ICONS = { reward: Gift, coupon: Ticket, stamps: Hourglass };

type Props = { highlights: Highlight[]; now: number };

/** A strip of the rewards that are ready and whatever is about to expire. */
export function Highlights({ highlights, now }: Props) {
  const { t } = useTranslation();
  const isLargeText = useTextScale() > 1.3;
  if (highlights.length === 0) return null;
  const isAlone = highlights.length === 1;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('wallet.highlights.label')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 mb-3"
      contentContainerClassName={clsx('gap-2 px-4', isAlone && 'w-full')}
    >
      {highlights.map(({ kind, id, title, endsAt, card }) => {
        const tone = endsAt === null ? 'success' : 'warning';
        return (
          <Pressable
            key={id}
            role="button"
            onPress={() =>
              router.push(kind === 'coupon' ? `/coupon/${id}` : `/membership/${card.channelId}`)
            }
            className={clsx(
              'flex-row items-center gap-3 rounded-panel border border-line bg-surface p-3 active:opacity-70',
              isLargeText ? 'w-80' : 'w-60',
              isAlone && 'flex-1',
            )}
          >
            <IconDisc icon={ICONS[kind]} tone={tone} />
            <View className="flex-1">
              <Text variant="caption" weight="medium" tone={tone} numberOfLines={1}>
                {endsAt === null
                  ? t('wallet.rewardReady')
                  : t(`wallet.highlights.${kind}`, { when: formatRelative(endsAt, now) })}
              </Text>
              <Text variant="label" weight="semibold" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {card.channel.name}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
