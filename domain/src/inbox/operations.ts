import { z } from 'zod';
import { id } from '../fields';
import { operation } from '../operation';

export const inboxOperations = {
  'inbox.markAllRead': operation('signedIn', z.object({})),
  /** For a subject that was opened from outside the Inbox, such as from a push. */
  'inbox.markReadAbout': operation('signedIn', z.object({ refId: id })),
};
