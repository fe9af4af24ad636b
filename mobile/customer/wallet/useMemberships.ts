import { useList } from '@/lib/data/useList';
import { useUserId } from '@/lib/session/useUser';

// The Wallet is read whole, not in pages, because search and offline use need every card.
const MOST_CARDS = 500;

/** The channels that the user is a member of now. */
export const useMemberships = () =>
  useList(
    'memberships',
    {
      where: [
        ['userId', '==', useUserId()],
        ['status', '==', 'active'],
      ],
      limit: MOST_CARDS,
    },
    { live: true, offline: true },
  );
