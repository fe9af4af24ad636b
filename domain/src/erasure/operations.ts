import { z } from 'zod';
import { atChannel, line } from '../fields';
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
  'channels.countLosses': operation('owner', atChannel).returning<ChannelLosses>(),
  'channels.delete': operation('owner', atChannel.extend({ name: line(1, 120) })),
};
