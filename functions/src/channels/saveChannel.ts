import { refuse } from '@pipfold/domain/refusals';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';
import { requireOwnImage } from '../media/requireOwnImage';
import { updateChannel } from './updateChannel';

export const saveChannel: Handler<'channels.update'> = (call, { channelId, ...profile }) =>
  transact(call, async (work) => {
    const channel = (await work.get(work.db.channels.doc(channelId))) ?? refuse('notFound');
    if (profile.logoUrl !== channel.logoUrl) requireOwnImage(call, profile.logoUrl);
    updateChannel(work, channel, profile);
  });
