import { useList } from '../data/useList';
import { useUserId } from './useUser';

const MOST_ROLES = 100;

/** The user's places on channel teams, as owner or staff. */
export const useRoles = () =>
  useList(
    'staffRoles',
    {
      where: [
        ['userId', '==', useUserId()],
        ['role', 'in', ['owner', 'staff']],
      ],
      limit: MOST_ROLES,
    },
    { live: true, offline: true },
  );
