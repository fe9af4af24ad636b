import { DAY, type Instant } from '../time';
import type { WalletCard } from './cards';

const ENDS_SOON = 3 * DAY;

/** Something on a card that is ready, or about to be lost. */
export interface Highlight {
  kind: 'reward' | 'coupon' | 'stamps';
  /** The id of the progress or of the coupon's copy. */
  id: string;
  title: string;
  /** Set only when the end is near. */
  endsAt: Instant | null;
  card: WalletCard;
}

/** What deserves a glance before the cards: whatever ends soonest, then rewards that can wait. */
export function highlightsOf(cards: readonly WalletCard[], now: Instant): Highlight[] {
  const ifSoon = (end: Instant | null) => (end !== null && end - now <= ENDS_SOON ? end : null);
  const urgency = ({ endsAt }: Highlight) => endsAt ?? Number.MAX_SAFE_INTEGER;

  return cards
    .filter((card) => card.channel.status === 'active')
    .flatMap((card) => [
      ...card.stampCards.map(({ id, state, reward, title, expiresAt }): Highlight => ({
        ...(state === 'complete' ? { kind: 'reward', title: reward } : { kind: 'stamps', title }),
        id,
        endsAt: ifSoon(expiresAt),
        card,
      })),
      ...card.coupons.map(({ id, title, validTo }): Highlight => ({
        kind: 'coupon',
        id,
        title,
        endsAt: ifSoon(validTo),
        card,
      })),
    ])
    .filter(({ kind, endsAt }) => kind === 'reward' || endsAt !== null)
    .sort((a, b) => urgency(a) - urgency(b));
}
