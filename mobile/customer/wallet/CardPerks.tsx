import type { WalletCard } from '@pipfold/domain/wallet/cards';
import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import { t } from 'i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCardColors } from '@/lib/theme/useColors';

/** What is waiting on a card, the best news first. */
export function perksOf({ stampCards, coupons }: WalletCard) {
  const hasReward = stampCards.some(({ state }) => state === 'complete');
  return [
    ...(hasReward ? [{ icon: Gift, label: t('wallet.rewardReady') }] : []),
    ...(coupons.length > 0
      ? [{ icon: Ticket, label: t('wallet.coupons', { count: coupons.length }) }]
      : []),
  ];
}

type Props = { card: WalletCard };

/** Pills on a card's face for its reward and its coupons. */
export function CardPerks({ card }: Props) {
  const colors = useCardColors(card.channel.theme);
  const perks = perksOf(card);
  if (perks.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {perks.map(({ icon, label }) => (
        <View
          key={label}
          className="max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1.5"
          style={{ backgroundColor: colors.strip }}
        >
          <Icon icon={icon} size={16} color={colors.ink} strokeWidth={1.75} />
          <Text variant="label" className="shrink" style={{ color: colors.ink }}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
