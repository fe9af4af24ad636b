import { DAY } from '@pipfold/domain/time';
import type { Handler } from '../core/handler';
import { spend, type RateLimit } from '../core/rateLimit';
import { lockOwnChannel } from '../core/requireOwn';
import { transact } from '../core/transact';
import { requireOwnImage } from '../media/requireOwnImage';
import { updateChannel } from './updateChannel';

// A new name or look rewrites every member's card.
const SAVES: RateLimit = { name: 'channelSaves', times: 100, per: DAY };

export const saveChannel: Handler<'channels.update'> = (call, { channelId, ...profile }) =>
  transact(call, async (work) => {
    const channel = await lockOwnChannel(work, call);
    await spend(work, SAVES, channelId);
    if (profile.logoUrl !== channel.logoUrl) requireOwnImage(call, profile.logoUrl);
    updateChannel(work, channel, profile);
  });
