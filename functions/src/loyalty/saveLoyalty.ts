import { refuse } from '@pipfold/domain/refusals';
import { updateChannel } from '../channels/updateChannel';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';

/** Promotes nobody by itself, so a mistyped threshold can be corrected before it does harm. */
export const saveLoyalty: Handler<'counter.saveLoyalty'> = (call, { channelId, loyalty }) =>
  transact(call, async (work) => {
    const channel = (await work.get(work.db.channels.doc(channelId))) ?? refuse('notFound');
    updateChannel(work, channel, { loyalty });
  });
