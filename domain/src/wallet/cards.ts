import type { CouponInstance } from '../coupons/model';
import type { Membership } from '../members/model';
import type { StampProgress } from '../stamps/model';
import { progressStateAt } from '../stamps/progress';
import { foldText } from '../text';
import type { Instant } from '../time';

/** A membership with what can still be used on it. */
export interface WalletCard extends Membership {
  pinned: boolean;
  /** Fullest first, so a card whose reward is ready leads. */
  stampCards: StampProgress[];
  coupons: CouponInstance[];
}

interface Holdings {
  memberships: readonly Membership[];
  progresses: readonly StampProgress[];
  coupons: readonly CouponInstance[];
  pinnedChannelIds: readonly string[];
}

const lastUsedAt = (card: Membership) => Math.max(card.joinedAt, card.lastVisitAt ?? 0);
const fullness = (progress: StampProgress) => progress.stamps / progress.stampsRequired;

/** The Wallet's cards: pinned ones first, and otherwise the most recently used. */
export function walletCards(holdings: Holdings, now: Instant): WalletCard[] {
  const progresses = holdings.progresses
    .filter((progress) => progressStateAt(progress, now) !== 'expired')
    .sort((a, b) => fullness(b) - fullness(a));

  return holdings.memberships
    .map((membership) => {
      const belongs = ({ channelId }: { channelId: string }) => channelId === membership.channelId;
      return {
        ...membership,
        pinned: holdings.pinnedChannelIds.includes(membership.channelId),
        stampCards: progresses.filter(belongs),
        coupons: holdings.coupons.filter(belongs),
      };
    })
    .sort((a, b) => Number(b.pinned) - Number(a.pinned) || lastUsedAt(b) - lastUsedAt(a));
}

// Phones type a curly apostrophe where a shop's name may have a straight one, or none.
const searchable = (text: string) => foldText(text).replace(/['‘’]/g, '');

/** The cards whose name or member number holds every word typed. */
export function searchCards(cards: readonly WalletCard[], search: string) {
  const words = searchable(search).split(/\s+/);
  return cards.filter((card) => {
    const text = searchable(`${card.channel.name} ${card.memberNo}`);
    return words.every((word) => text.includes(word));
  });
}
