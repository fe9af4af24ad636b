import { updateChannel } from '../channels/updateChannel';
import type { Handler } from '../core/handler';
import { lockOwnChannel } from '../core/requireOwn';
import { transact } from '../core/transact';

/** Promotes nobody by itself, so a mistyped threshold can be corrected before it does harm. */
export const saveLoyalty: Handler<'counter.saveLoyalty'> = (call, { loyalty }) =>
  transact(call, async (work) =>
    updateChannel(work, await lockOwnChannel(work, call), { loyalty }),
  );
