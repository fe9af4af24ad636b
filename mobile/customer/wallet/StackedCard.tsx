import type { WalletCard } from '@pipfold/domain/wallet/cards';
import { clsx } from 'clsx';
import { t } from 'i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { FoldedCard } from '@/components/FoldedCard';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { shadows } from '@/lib/theme/tokens';
import { useCardColors } from '@/lib/theme/useColors';
import { perksOf } from './CardPerks';

function newsOf(card: WalletCard) {
  const { status } = card.channel;
  if (status !== 'active') return t(`wallet.closedBriefly.${status}`);
  const [stamps] = card.stampCards;
  return (
    perksOf(card)[0]?.label ??
    (stamps && t('common.progress', { done: stamps.stamps, total: stamps.stampsRequired }))
  );
}

type Props = { card: WalletCard; behind: WalletCard | undefined; isLast: boolean };

/** The top edge of a card in a stack. Each row paints the card behind it, so rows never overlap. */
export function StackedCard({ card, behind, isLast }: Props) {
  const ink = { color: useCardColors(card.channel.theme).ink };
  const backdrop = useCardColors((behind ?? card).channel.theme).face;
  const facts = [
    t('common.memberNo', { number: card.memberNo }),
    t(`common.tier.${card.tier}`),
    newsOf(card),
  ];

  return (
    <View
      className={clsx('overflow-hidden', isLast && 'rounded-b-sheet')}
      style={behind && { backgroundColor: backdrop, paddingTop: 14 }}
    >
      <View className={isLast ? undefined : '-mb-[16px]'}>
        {behind && (
          <View
            className="absolute left-1 right-[32px] top-0 h-10 rounded-tl-card"
            style={shadows.stacked}
          />
        )}
        <FoldedCard theme={card.channel.theme} shape={isLast ? 'band' : 'tuckedBand'}>
          <View className="flex-row items-center gap-3 pr-[24px]">
            <ChannelLogo channel={card.channel} onCard />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1} style={ink}>
                {card.channel.name}
              </Text>
              <Text variant="caption" style={ink}>
                {facts.filter(Boolean).join(' · ')}
              </Text>
            </View>
            <View className="items-end">
              <Text variant="heading" style={ink}>
                {formatNumber(card.points)}
              </Text>
              <Text variant="caption" style={ink}>
                {t('common.pointsUnit', { count: card.points })}
              </Text>
            </View>
          </View>
        </FoldedCard>
      </View>
    </View>
  );
}
