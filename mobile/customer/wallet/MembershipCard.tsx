import type { WalletCard } from '@pipfold/domain/wallet/cards';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { CardFace } from '@/components/CardFace';
import { formatRelative } from '@/lib/format/dates';
import { CardPerks } from './CardPerks';
import { stampsShown } from './stampsShown';

function captionOf({ channel, pinned, lastVisitAt, joinedAt }: WalletCard, now: number) {
  if (channel.status !== 'active') return t(`wallet.closed.${channel.status}`);

  // A visit can arrive between two ticks of the clock, and must not read as in the future.
  const when = formatRelative(Math.min(lastVisitAt ?? joinedAt, now), now);
  const history = t(lastVisitAt === null ? 'wallet.joined' : 'wallet.lastVisit', { when });
  return pinned ? `${t('wallet.pinned')} · ${history}` : history;
}

type Props = {
  card: WalletCard;
  now: number;
  /** Takes the place of the stamps and perks. */
  children?: ReactNode;
};

/** The full face of a member's card. */
export function MembershipCard({ card, now, children }: Props) {
  const [leading] = children ? [] : card.stampCards;
  return (
    <CardFace
      channel={card.channel}
      caption={captionOf(card, now)}
      member={card}
      stamps={leading && stampsShown(leading)}
    >
      {children ?? <CardPerks card={card} />}
    </CardFace>
  );
}
