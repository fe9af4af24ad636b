import { STAFF_LIMITS } from '@pipfold/domain/staff/model';
import { useList } from '@/lib/data/useList';
import { useOffice } from '@/lib/session/useOffice';

/** Live, so that the owner sees someone arrive while holding out the invite. */
export const useStaff = () =>
  useList(
    'staffRoles',
    {
      where: [
        ['channelId', '==', useOffice().channel.id],
        ['role', '==', 'staff'],
      ],
      limit: STAFF_LIMITS.teamSize,
    },
    { live: true },
  );
