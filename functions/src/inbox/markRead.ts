import type { InboxItem } from '@pipfold/domain/inbox/model';
import type { Query } from 'firebase-admin/firestore';
import type { Handler, UserCall } from '../core/handler';
import { transact } from '../core/transact';

const PAGE_SIZE = 400;

const unreadOf = ({ db, userId }: UserCall) =>
  db.notifications.where('userId', '==', userId).where('readAt', '==', null);

async function markRead(call: UserCall, unread: Query<InboxItem>): Promise<void> {
  const marked = await transact(call, async (work) => {
    const items = await work.query(unread.limit(PAGE_SIZE));
    for (const { id } of items) work.update(work.db.notifications.doc(id), { readAt: work.now });
    return items.length;
  });
  if (marked === PAGE_SIZE) await markRead(call, unread);
}

export const markAllRead: Handler<'inbox.markAllRead'> = (call) => markRead(call, unreadOf(call));

export const markReadAbout: Handler<'inbox.markReadAbout'> = (call, { refId }) =>
  markRead(call, unreadOf(call).where('refId', '==', refId));
