import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import type { Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';
import { enrol } from './membership';

export const join: Handler<'members.join'> = (call, { channelId }) =>
  transactWithoutLocks(call, async (work) => {
    const channel = requireOpen(await work.get(work.db.channels.doc(channelId)));
    const { memberNo } = await enrol(work, channel, call.user);
    return { memberNo };
  });
