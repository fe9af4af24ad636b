import type { HeldCard } from '@pipfold/domain/stamps/heldCards';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useOffice } from '@/lib/session/useOffice';
import { HeldCardPanel } from '../loyalty/HeldCardPanel';
import type { TillEvent } from './till';
import { useTillOperation } from './useTillOperation';

type Props = {
  card: HeldCard;
  userId: string;
  /** Off where a coupon or a reward is what the member came for. */
  prominent: boolean;
  compact: boolean;
  disabled: boolean;
  report: (event: TillEvent) => void;
};

/** One of a member's cards, with its "Add stamp". */
export function CardToStamp({ card, userId, prominent, compact, disabled, report }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const stamp = useTillOperation('addStamp', report, (served) => ({ kind: 'stamped', served }));

  return (
    <HeldCardPanel card={card} compact={compact}>
      <Button
        size="lg"
        icon={Stamp}
        variant={prominent ? 'primary' : 'tinted'}
        label={t('scan.card.addStamp')}
        aria-label={t('scan.card.addStampTo', { title: card.title })}
        disabled={disabled}
        loading={stamp.isPending}
        onPress={() => stamp.mutate({ channelId, userId, stampCardId: card.stampCardId })}
      />
    </HeldCardPanel>
  );
}
