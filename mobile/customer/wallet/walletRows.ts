import type { WalletCard } from '@pipfold/domain/wallet/cards';

export const FULL_FACES = 3;

export type WalletRow =
  | { look: 'full'; card: WalletCard }
  | { look: 'stacked'; card: WalletCard; behind: WalletCard | undefined; isLast: boolean };

/** Pinned cards and the first few show in full. The rest form a stack, unless only one is left. */
export function walletRows(cards: WalletCard[]): WalletRow[] {
  const featured = Math.max(FULL_FACES, cards.filter(({ pinned }) => pinned).length);
  const stack = cards.length > featured + 1 ? cards.slice(featured) : [];

  return [
    ...cards.slice(0, cards.length - stack.length).map((card) => ({ look: 'full' as const, card })),
    ...stack.map((card, index) => ({
      look: 'stacked' as const,
      card,
      behind: stack[index - 1],
      isLast: index === stack.length - 1,
    })),
  ];
}
