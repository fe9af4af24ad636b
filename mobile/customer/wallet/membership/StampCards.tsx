import type { CardTheme } from '@pipfold/domain/channels/model';
import type { HeldCard } from '@pipfold/domain/stamps/heldCards';
import { t } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import { View } from 'react-native';
import { StampGrid } from '@/components/StampGrid';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useHeldCards } from '@/customer/stamps/useHeldCards';
import { errorText } from '@/lib/api/errorText';
import { formatDateTime } from '@/lib/format/dates';

function standingOf({ rewardId, stamps, stampsRequired, expiresAt, expiryDays }: HeldCard) {
  return [
    rewardId
      ? t('wallet.membership.complete')
      : t('wallet.membership.toGo', { count: stampsRequired - stamps }),
    expiresAt && t('wallet.membership.expires', { date: formatDateTime(expiresAt) }),
    expiryDays && t('stamps.lasts', { count: expiryDays }),
  ]
    .filter(Boolean)
    .join(' · ');
}

type Props = { channelId: string; theme: CardTheme };

/** The member's stamp cards at one channel, those not yet started included. */
export function StampCards({ channelId, theme }: Props) {
  const { cards, error, refetch } = useHeldCards(channelId);
  if (cards.length === 0 && !error) return null;

  return (
    <Section title={t('wallet.membership.stampCards')}>
      {cards.map((card) => (
        <Panel key={card.key} role="group" aria-label={card.title}>
          <View className="flex-row gap-3">
            <Text weight="medium" className="flex-1">
              {card.title}
            </Text>
            <Text variant="heading">
              {t('common.progress', { done: card.stamps, total: card.stampsRequired })}
            </Text>
          </View>
          <StampGrid
            total={card.stampsRequired}
            earned={card.stamps}
            icon={card.icon}
            theme={theme}
          />
          <View className="flex-row items-center gap-3">
            <IconDisc icon={Gift} tone={card.rewardId ? 'success' : 'neutral'} size={36} />
            <View className="flex-1">
              <Text variant="label">{card.reward}</Text>
              <Text variant="caption" tone="muted">
                {standingOf(card)}
              </Text>
            </View>
          </View>
        </Panel>
      ))}
      {error && (
        <Notice
          tone="warning"
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </Section>
  );
}
