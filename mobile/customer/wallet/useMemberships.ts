import { WALLET_LIMITS } from '@pipfold/domain/wallet/model';
import { useList } from '@/lib/data/useList';
import { useUserId } from '@/lib/session/useUser';

/** The channels that the user is a member of now. */
export const useMemberships = () =>
  useList(
    'memberships',
    {
      where: [
        ['userId', '==', useUserId()],
        ['status', '==', 'active'],
      ],
      limit: WALLET_LIMITS.cards,
    },
    { live: true, offline: true },
  );
