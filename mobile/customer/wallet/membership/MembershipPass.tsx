import type { WalletCard } from '@pipfold/domain/wallet/cards';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/lib/session/useUser';
import { MemberQr } from '../MemberQr';
import { MembershipCard } from '../MembershipCard';
import { TierProgress } from './TierProgress';

type Props = { card: WalletCard; now: number };

/** What the till needs to see: the card with its code, and any reward that is due. */
export function MembershipPass({ card, now }: Props) {
  const { t } = useTranslation();
  const memberCode = useUser().data?.memberCode;
  if (card.channel.status !== 'active') return <MembershipCard card={card} now={now} />;

  const rewards = card.stampCards.filter(({ state }) => state === 'complete');
  return (
    <View className="gap-3">
      <MembershipCard card={card} now={now}>
        {memberCode ? <MemberQr memberCode={memberCode} size={208} /> : null}
      </MembershipCard>
      {rewards.map(({ id, reward }) => (
        <Notice
          key={id}
          tone="success"
          icon={Gift}
          title={t('wallet.rewardReady')}
          message={t('wallet.membership.rewardMessage', { reward })}
        />
      ))}
      <TierProgress membership={card} />
    </View>
  );
}
