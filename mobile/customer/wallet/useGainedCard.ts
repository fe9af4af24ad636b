import type { WalletCard } from '@pipfold/domain/wallet/cards';
import { cardThatGained } from '@pipfold/domain/wallet/gains';
import { useEffect, useState } from 'react';
import { useIsInView } from '@/lib/inView';
import { haptic } from '@/lib/platform/haptics';

/** The card that last gained something while this screen was in view. The phone taps when it does. */
export function useGainedCard(cards: WalletCard[] | undefined) {
  const isInView = useIsInView();
  const [seen, setSeen] = useState(cards);
  const [gained, setGained] = useState<WalletCard>();

  if (cards !== seen) {
    setSeen(cards);
    if (isInView && seen && cards) setGained(cardThatGained(seen, cards) ?? gained);
  }

  useEffect(() => {
    if (gained) haptic('success');
  }, [gained]);

  return cards?.find(({ id }) => id === gained?.id);
}
