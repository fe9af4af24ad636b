import type { CollectionReference } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import type { Stored } from '../core/database';
import { eachPage, type JobStep } from '../core/jobs';
import { transact } from '../core/transact';

type Subject = 'user' | 'channel';

/**
 * Whose deletion removes each collection's documents, found by their `userId` or `channelId`.
 * A new collection does not compile until it has a row.
 */
export const DELETED_WITH: Record<keyof Stored, Subject[]> = {
  staffRoles: ['user', 'channel'],
  links: ['channel'],
  campaigns: ['channel'],
  recipientPages: ['channel'],
  automations: ['channel'],
  automationDues: ['user', 'channel'],
  pips: ['channel'],
  pipViews: ['user', 'channel'],
  coupons: ['channel'],
  couponStock: ['channel'],
  couponInstances: ['user', 'channel'],
  redeemTokens: ['user', 'channel'],
  stampCards: ['channel'],
  stampProgress: ['user', 'channel'],
  stampEvents: ['user', 'channel'],
  grants: ['user', 'channel'],
  // A channel's go in a step of their own, which keeps the notice that it has closed.
  notifications: ['user'],
  memberNumbers: ['channel'],
  channelTags: ['channel'],
  audiences: ['channel'],
  media: ['channel'],
  activity: ['channel'],
  dayTotals: ['channel'],
  monthTotals: ['channel'],
  receipts: ['user'],

  // Each deletion removes these in a step of its own.
  users: [],
  memberCodes: [],
  channels: [],
  members: [],
  memberships: [],

  // These name nobody, or remove themselves.
  signInCodes: [],
  rateLimits: [],
  jobs: [],
};

/** One job step for each collection whose documents go with a user or a channel. */
export function deletionSteps<Of extends Subject>(
  subject: Of,
): JobStep<Record<`${Of}Id`, string>>[] {
  const field = `${subject}Id` as const;
  const collection = ({ db }: Context, name: string): CollectionReference<unknown> =>
    db[name as keyof Stored];

  return Object.entries(DELETED_WITH)
    .filter(([, subjects]) => subjects.includes(subject))
    .map(([name]) =>
      eachPage(
        (context, params) => collection(context, name).where(field, '==', params[field]).select(),
        (context, page) => transact(context, (work) => page.forEach(({ ref }) => work.delete(ref))),
      ),
    );
}
