import type { Brand } from '../channels/model';
import type { Instant } from '../time';

/** What an Inbox item or a push is about. The comment on each kind says what its `id` names. */
export interface InboxRef {
  kind:
    | 'pip' // a pip
    | 'test' // the owner's own draft campaign
    | 'expiring' // a coupon instance
    | 'withdrawn' // a coupon instance
    | 'stampReady' // the channel
    | 'added' // the channel whose staff added this member
    | 'ownershipOffered' // the channel
    | 'closed'; // the channel, now deleted
  id: string;
}

export interface InboxItem {
  id: string;
  userId: string;
  channelId: string;
  channel: Brand;
  kind: InboxRef['kind'];
  refId: string;
  title: string;
  body: string;
  sentAt: Instant;
  readAt: Instant | null;
}
