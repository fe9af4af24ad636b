import { heldId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import type { StaffRole } from '@pipfold/domain/staff/model';
import { requireRoomToOwn } from '../channels/requireRoomToOwn';
import { updateChannel } from '../channels/updateChannel';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { lockOwnChannel } from '../core/requireOwn';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { deliver } from '../inbox/deliver';
import { noticeText } from '../locales/en';
import { invitesOf } from './invites';
import { roleRef, staffOf } from './queries';

const offerKey = (channelId: string) => `ownership_${channelId}`;

export function closeOffer(work: Work, { channelId, userId }: StaffRole) {
  work.update(roleRef(work, channelId, userId), { ownershipOffered: false });
  work.delete(work.db.notifications.doc(heldId(userId, offerKey(channelId))));
}

export const offerOwnership: Handler<'staff.offerOwnership'> = (call, { channelId, userId }) =>
  transact(call, async (work) => {
    const channel = await lockOwnChannel(work, call);
    const [holder] = await work.query(
      staffOf(work, channelId).where('ownershipOffered', '==', true),
    );
    if (holder?.userId === userId) return;
    if (holder) closeOffer(work, holder);
    if (userId === null) return;

    const ref = roleRef(work, channelId, userId);
    if ((await work.get(ref))?.role !== 'staff') refuse('notOnTeam');
    work.update(ref, { ownershipOffered: true });
    await deliver(work, [
      {
        userId,
        key: offerKey(channelId),
        channel,
        ref: { kind: 'ownershipOffered', id: channelId },
        ...noticeText.ownershipOffered(channel.name),
      },
    ]);
  });

export const answerOffer: Handler<'staff.answerOffer'> = (call, { channelId, accept }) =>
  transact(
    call,
    once(call, async (work) => {
      const ref = roleRef(work, channelId, call.userId);
      const role = await work.get(ref);
      if (!role?.ownershipOffered) refuse('transferNotOffered');
      closeOffer(work, role);
      if (!accept) return;

      const channel = (await work.get(work.db.channels.doc(channelId))) ?? refuse('notFound');
      await requireRoomToOwn(work, call.userId);
      updateChannel(work, channel, { ownerId: call.userId });
      work.update(ref, { role: 'owner' });
      work.update(roleRef(work, channelId, channel.ownerId), { role: 'staff' });
      // The last owner knows these links, and could come back by one after being removed.
      for (const { token } of await invitesOf(work, channelId))
        work.delete(work.db.links.doc(token));
    }),
  );
