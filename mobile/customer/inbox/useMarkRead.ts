import { useEffect } from 'react';
import { useOperation } from '@/lib/api/useOperation';
import { useMayBeUnread } from './useUnreadCount';

// Time for the Inbox's own mark to land, so that opening an item from there costs no request.
const READ_AFTER_MS = 1500;

/** Marks the Inbox items about a subject as read, however the person came to it. */
export function useMarkRead(refId: string) {
  const mayBeUnread = useMayBeUnread(refId);
  const { mutate } = useOperation('inbox.markReadAbout', { refreshes: false });
  useEffect(() => {
    if (!mayBeUnread) return;
    const timer = setTimeout(() => mutate({ refId }), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [mayBeUnread, mutate, refId]);
}
