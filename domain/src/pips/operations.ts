import { z } from 'zod';
import { campaignKey } from '../campaigns/draft';
import { id } from '../fields';
import { search } from '../members/fields';
import type { Member } from '../members/model';
import { operation } from '../operation';
import { after, type PageCursor } from '../paging';
import { pipDraft } from './draft';
import type { Trial } from './lift';

type Recipient = Pick<Member, 'userId' | 'displayName' | 'memberNo' | 'status'>;

export const pipOperations = {
  /** Saves the draft and puts it in the owner's own Inbox. */
  'pips.sendTest': operation('owner', campaignKey.extend({ draft: pipDraft })).returning<{
    pushed: boolean;
  }>(),
  'pips.view': operation('signedIn', z.object({ pipId: id })),
  'pips.recipients': operation('owner', campaignKey.extend({ search, after })).returning<{
    recipients: Recipient[];
    next: PageCursor | null;
  }>(),
  /** Null for a pip that is not measured or has not gone out. */
  'pips.trial': operation('owner', campaignKey).returning<Trial | null>(),
};
