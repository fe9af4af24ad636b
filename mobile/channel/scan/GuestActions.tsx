import type { Guest } from '@pipfold/domain/counter/model';
import { heldCards } from '@pipfold/domain/stamps/heldCards';
import { useEffect, useState } from 'react';
import { useNow } from '@/lib/data/useNow';
import { CardToStamp } from './CardToStamp';
import { CheckIn } from './CheckIn';
import { RewardDue } from './RewardDue';
import type { TillEvent } from './till';

const SETTLE_MS = 700;

/** True for a moment after the buttons have moved, so that a double tap cannot hit another one. */
function useIsShifting(layout: string) {
  const [settled, setSettled] = useState(layout);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(layout), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [layout]);
  return settled !== layout;
}

type Props = { guest: Guest; underCoupon: boolean; report: (event: TillEvent) => void };

/** What a cashier can do for any member: rewards, stamps and a check-in. */
export function GuestActions({ guest, underCoupon, report }: Props) {
  const cards = heldCards(guest.offered, guest.runs, useNow());
  const disabled = useIsShifting(cards.map(({ key }) => key).join());

  return (
    <>
      {cards.map((card) =>
        card.rewardId ? (
          <RewardDue
            key={card.key}
            card={card}
            progressId={card.rewardId}
            disabled={disabled}
            report={report}
          />
        ) : (
          <CardToStamp
            key={card.key}
            card={card}
            userId={guest.userId}
            prominent={!underCoupon && !cards[0]?.rewardId}
            compact={underCoupon || cards.length > 1}
            disabled={disabled}
            report={report}
          />
        ),
      )}
      {!guest.visitedToday && !underCoupon && (
        <CheckIn userId={guest.userId} prominent={cards.length === 0} report={report} />
      )}
    </>
  );
}
