import { z } from 'zod';
import { id, line } from '../fields';
import { operation } from '../operation';

/** What a channel's members would lose with it. */
export interface ChannelLosses {
  members: number;
  coupons: number;
  stampCards: number;
  rewards: number;
}

export const erasureOperations = {
  'account.delete': operation('signedIn', z.object({})),
  'channels.countLosses': operation(
    'owner',
    z.object({ channelId: id }),
  ).returning<ChannelLosses>(),
  'channels.delete': operation('owner', z.object({ channelId: id, name: line(1, 120) })),
};
