import { cardOf } from '@pipfold/domain/members/model';
import { isEqual } from 'es-toolkit';
import { eachPage, type Job } from '../core/jobs';
import { transact } from '../core/transact';

/** Brings a channel's name, look and status to every member's Wallet card. */
export const refreshCards: Job<{ channelId: string }> = {
  kind: 'refreshCards',
  secondPass: true,
  steps: [
    eachPage(
      ({ db }, { channelId }) => db.memberships.where('channelId', '==', channelId),
      (context, page, { channelId }) =>
        transact(context, async (work) => {
          // Read with each page, so that a slow job cannot undo the work of a later one.
          const channel = await work.get(work.db.channels.doc(channelId));
          if (!channel) return;

          const card = cardOf(channel);
          const stale = page.filter((membership) => !isEqual(membership.data().channel, card));
          for (const { ref } of stale) work.update(ref, { channel: card });
        }),
    ),
  ],
};
