import { STAFF_LIMITS } from '@pipfold/domain/staff/model';
import { useList } from '../data/useList';
import { useUserId } from './useUser';

/** The user's places on channel teams, as owner or staff. */
export const useRoles = () =>
  useList(
    'staffRoles',
    {
      where: [
        ['userId', '==', useUserId()],
        ['role', 'in', ['owner', 'staff']],
      ],
      limit: STAFF_LIMITS.teams,
    },
    { live: true, offline: true },
  );
