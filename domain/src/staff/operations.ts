import { z } from 'zod';
import { atChannel, id } from '../fields';
import { operation } from '../operation';
import type { StaffInvite } from './model';

export const staffOperations = {
  'staff.invite': operation('owner', atChannel).returning<StaffInvite>(),
  'staff.listInvites': operation('owner', atChannel).returning<StaffInvite[]>(),
  'staff.revokeInvite': operation('owner', atChannel.extend({ token: id })),
  'staff.accept': operation('signedIn', z.object({ token: id })).returning<{ channelId: string }>(),
  'staff.remove': operation('owner', atChannel.extend({ userId: id })),
  'staff.leave': operation('team', atChannel),
  /** One person at a time holds the offer. A null `userId` takes it back. */
  'staff.offerOwnership': operation('owner', atChannel.extend({ userId: id.nullable() })),
  'staff.answerOffer': operation('team', atChannel.extend({ accept: z.boolean() })),
};
