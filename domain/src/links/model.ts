import type { Instant } from '../time';

export type LinkTarget =
  { kind: 'invite' } | { kind: 'pip'; pipId: string } | { kind: 'staff'; expiresAt: Instant };

/** What `/l/<id>` leads to. The id is unguessable, and deleting the document revokes the link. */
export type Link = LinkTarget & { id: string; channelId: string; createdAt: Instant };
