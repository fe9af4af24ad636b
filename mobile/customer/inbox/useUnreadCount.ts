import { useList } from '@/lib/data/useList';
import { useUserId } from '@/lib/session/useUser';

// Each one counted is a read at every start, and the badge says "9+" from here on.
const MOST_COUNTED = 10;

function useSomeUnread() {
  const { data = [] } = useList(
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
  return data;
}

export const useUnreadCount = () => useSomeUnread().length;

export function useMayBeUnread(refId: string) {
  const unread = useSomeUnread();
  return unread.length === MOST_COUNTED || unread.some((item) => item.refId === refId);
}
