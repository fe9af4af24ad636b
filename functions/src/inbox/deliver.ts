import type { User } from '@pipfold/domain/account/model';
import { brandOf, type Brand } from '@pipfold/domain/channels/model';
import { heldId } from '@pipfold/domain/ids';
import type { InboxRef } from '@pipfold/domain/inbox/model';
import { decidePush, type NoPushReason } from '@pipfold/domain/inbox/push';
import { compact, uniq } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { perCommit, type Work } from '../core/work';

export interface Notice {
  userId: string;
  /** With the user, names the Inbox item. A pip's key is its id, which makes the item its grant. */
  key: string;
  channel: Brand & { id: string };
  ref: InboxRef;
  title: string;
  body: string;
}

/** `skipped` means that the account no longer exists. */
type DeliveryOutcome = 'pushed' | NoPushReason | 'skipped';

interface Push {
  notice: Notice;
  token: string;
  silent: boolean;
}

/** The users that a commit has charged a push to, with their new count. */
const chargedIn = perCommit(() => new Map<string, User>());

async function handOff({ services }: Work, pushes: Push[]) {
  const results = await Promise.allSettled(
    pushes.map(async ({ notice: { userId, channel, title, body, ref }, ...delivery }) =>
      services.push.send(userId, title, `${channel.name}: ${body}`, ref, delivery),
    ),
  );
  return pushes.filter((_, index) => results[index]?.status === 'rejected');
}

/**
 * Puts each notice in its Inbox and charges the push cap in this commit, then hands the pushes
 * off in the background. To prevent a repeat, the caller must mark them as sent in the same commit.
 */
export async function deliver(
  work: Work,
  notices: Notice[],
  onPushesRefused?: (refused: Notice[]) => Promise<unknown>,
): Promise<DeliveryOutcome[]> {
  const { db, now, services } = work;
  const userIds = uniq(notices.map((notice) => notice.userId));
  const found = compact(await work.getAll(userIds.map((id) => db.users.doc(id))));
  const users = new Map(found.map((user) => [user.id, user]));
  const charged = chargedIn(work);
  const pushes: Push[] = [];

  const outcomes = notices.map((notice) => {
    const { userId, channel, ref, title, body } = notice;
    const user = charged.get(userId) ?? users.get(userId);
    if (!user) return 'skipped';

    const id = heldId(userId, notice.key);
    work.set(db.notifications.doc(id), {
      id,
      userId,
      channelId: channel.id,
      channel: brandOf(channel),
      kind: ref.kind,
      refId: ref.id,
      title,
      body,
      sentAt: now,
      readAt: null,
    });

    const { available } = services.push;
    const decision = decidePush(user, { channelId: channel.id, now, available });
    if (decision.outcome === 'pushed') {
      charged.set(userId, { ...user, pushes: decision.pushes });
      work.update(db.users.doc(userId), { pushes: decision.pushes });
      pushes.push({ notice, token: decision.token, silent: decision.silent });
    }
    return decision.outcome;
  });

  work.afterCommit(async () => {
    const refused = await handOff(work, pushes);
    if (refused.length === 0) return;
    logger.warn(`The push service refused ${refused.length} of ${pushes.length} pushes`);
    await onPushesRefused?.(refused.map((push) => push.notice));
  });
  return outcomes;
}
