import type { InboxRef } from '@pipfold/domain/inbox/model';

const PATHS: Record<InboxRef['kind'], (id: string) => string> = {
  pip: (id) => `/pip/${id}`,
  test: (id) => `/pip/${id}`,
  expiring: (id) => `/coupon/${id}`,
  withdrawn: (id) => `/coupon/${id}`,
  stampReady: (id) => `/membership/${id}`,
  added: (id) => `/membership/${id}`,
  ownershipOffered: () => '/profile',
  closed: () => '/inbox',
};

/** The screen that an Inbox item or a push opens. */
export const subjectOf = ({ kind, id }: InboxRef) => PATHS[kind](id);

/** A push can come from a newer server, with a kind that this version does not know. */
export function isInboxRef(data: unknown): data is InboxRef {
  const { kind, id } = Object(data) as Record<string, unknown>;
  return Object.keys(PATHS).includes(String(kind)) && typeof id === 'string' && /^[\w-]+$/.test(id);
}
