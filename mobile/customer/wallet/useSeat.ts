import { seatId } from '@pipfold/domain/ids';
import { failuresOf } from '@/lib/data/failuresOf';
import { useDoc } from '@/lib/data/useDoc';
import { useUserId } from '@/lib/session/useUser';
import { useMemberships } from './useMemberships';

/** The user's membership of a channel, left or not. It also carries the channel's look. */
export function useSeat(channelId: string | undefined) {
  const userId = useUserId();
  // The Wallet's list is already on the phone. Only a channel that is not in it needs a read.
  const cards = useMemberships();
  const card = cards.data?.find((membership) => membership.channelId === channelId);
  const otherId = channelId && cards.data && !card ? seatId(channelId, userId) : null;
  const other = useDoc('memberships', otherId, { live: true, offline: true });
  return { data: card ?? other.data, ...failuresOf([cards, other]) };
}
