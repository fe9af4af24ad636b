import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import { transact } from '../core/transact';
import { updateChannel } from './updateChannel';

/** For an operator only, so no operation leads here. Resolves with the channel as it was before. */
export const setSuspended = (context: Context, channelId: string, suspended: boolean) =>
  transact(context, async (work) => {
    const channel = await work.get(work.db.channels.doc(channelId));
    if (!channel || channel.status === 'closing') refuse('notFound');
    updateChannel(work, channel, { status: suspended ? 'suspended' : 'active' });
    return channel;
  });
