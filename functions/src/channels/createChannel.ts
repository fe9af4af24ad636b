import { DEFAULT_LOYALTY } from '@pipfold/domain/channels/model';
import { refuse } from '@pipfold/domain/refusals';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { randomId } from '../core/random';
import { transact } from '../core/transact';
import { giveRole } from '../staff/giveRole';
import { requireRoomToOwn } from './requireRoomToOwn';
import { mapIndexOf } from './updateChannel';

export const createChannel: Handler<'channels.create'> = (call, form) =>
  transact(
    call,
    once(call, async (work) => {
      // Read in this commit, so that an account that is being deleted leaves no channel behind.
      const owner = (await work.get(work.db.users.doc(call.userId))) ?? refuse('signInRequired');
      await requireRoomToOwn(work, call.userId);
      const channel = {
        ...form,
        id: randomId(),
        ownerId: call.userId,
        logoUrl: null,
        loyalty: DEFAULT_LOYALTY,
        offers: [],
        status: 'active' as const,
        createdAt: work.now,
      };
      work.create(work.db.channels.doc(channel.id), { ...channel, ...mapIndexOf(channel) });
      await giveRole(work, channel.id, owner, 'owner');
      return { channelId: channel.id };
    }),
  );
