import { useList } from '@/lib/data/useList';
import { useUserId } from '@/lib/session/useUser';

// Each one counted is a read at every start, and the badge says "9+" from here on.
const MOST_COUNTED = 10;

export function useUnreadCount() {
  const unread = useList(
    'notifications',
    {
      where: [
        ['userId', '==', useUserId()],
        ['readAt', '==', null],
      ],
      limit: MOST_COUNTED,
    },
    { live: true, offline: true },
  );
  return unread.data?.length ?? 0;
}
