import type { HeldCard } from '@pipfold/domain/stamps/heldCards';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import type { TillEvent } from './till';
import { useTillOperation } from './useTillOperation';

type Props = {
  card: HeldCard;
  progressId: string;
  disabled: boolean;
  report: (event: TillEvent) => void;
};

/** A full card's reward, with its "Give reward". */
export function RewardDue({ card, progressId, disabled, report }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const give = useTillOperation('counter.giveReward', report, (served) => ({
    kind: 'rewarded',
    served,
  }));

  return (
    <View className="gap-3 rounded-panel bg-success-tint p-4">
      <View className="gap-0.5">
        <Text variant="label" tone="success">
          {t('scan.card.rewardDue')} · {card.title}
        </Text>
        <Text variant="title">{card.reward}</Text>
      </View>
      <Button
        size="lg"
        icon={Gift}
        variant="success"
        label={t('scan.card.giveReward')}
        aria-label={t('scan.card.giveRewardNamed', { reward: card.reward })}
        disabled={disabled}
        loading={give.isPending}
        onPress={() => give.mutate({ channelId, progressId })}
      />
    </View>
  );
}
