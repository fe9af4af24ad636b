import { useEffect } from 'react';
import { useOperation } from '@/lib/api/useOperation';
import { useMayBeUnread } from './useUnreadCount';

/** Marks the Inbox items about a subject as read, however the person came to it. */
export function useMarkRead(refId: string) {
  const mayBeUnread = useMayBeUnread(refId);
  const { mutate } = useOperation('inbox.markReadAbout', { refreshes: false });
  useEffect(() => {
    if (mayBeUnread) mutate({ refId });
  }, [mayBeUnread, mutate, refId]);
}
