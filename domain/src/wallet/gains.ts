import type { WalletCard } from './cards';

function hasGained(before: WalletCard | undefined, after: WalletCard) {
  if (!before) return true;
  const stampsBefore = (id: string) => before.stampCards.find((old) => old.id === id)?.stamps ?? 0;
  return (
    after.points > before.points ||
    after.stampCards.some(({ id, stamps }) => stamps > stampsBefore(id))
  );
}

/** The card, if any, that is new or has more points or stamps than it had. */
export function cardThatGained(before: readonly WalletCard[], after: readonly WalletCard[]) {
  const known = new Map(before.map((card) => [card.id, card]));
  return after.find((card) => hasGained(known.get(card.id), card));
}
