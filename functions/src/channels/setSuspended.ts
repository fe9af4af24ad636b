import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import { transact } from '../core/transact';
import { updateChannel } from './updateChannel';

/** For an operator only, so no operation leads here. */
export const setSuspended = (context: Context, channelId: string, suspended: boolean) =>
  transact(context, async (work) => {
    const channel = await work.get(work.db.channels.doc(channelId));
    if (!channel || channel.status === 'closing') refuse('notFound');

    const status = suspended ? 'suspended' : 'active';
    updateChannel(work, channel, { status });
    return { name: channel.name, status };
  });
