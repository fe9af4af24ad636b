import { z } from 'zod';
import { atChannel, id } from '../fields';
import { adjustmentForm, loyaltyForm } from '../loyalty/forms';
import type { Standing } from '../loyalty/tiers';
import { operation } from '../operation';
import type { Guest, Scanned, Served, ServedOnCard } from './model';

const forMember = atChannel.extend({ userId: id });

const memberNo = z
  .string()
  .max(32)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/\D/g, ''));

export const counterOperations = {
  'counter.scan': operation(
    'team',
    atChannel.extend({ code: z.string().max(256) }),
  ).returning<Scanned>(),
  'counter.findMember': operation('team', atChannel.extend({ memberNo })).returning<Guest>(),
  'counter.addMember': operation('team', atChannel.extend({ memberCode: id })).returning<Guest>(),
  redeem: operation('team', atChannel.extend({ instanceId: id, nonce: id })).returning<Served>(),
  addStamp: operation('team', forMember.extend({ stampCardId: id })).returning<ServedOnCard>(),
  'counter.giveReward': operation(
    'team',
    atChannel.extend({ progressId: id }),
  ).returning<ServedOnCard>(),
  'counter.checkIn': operation('team', forMember).returning<Served>(),
  'counter.undo': operation('team', atChannel.extend({ entryId: id })),
  'counter.adjustPoints': operation(
    'owner',
    forMember.extend(adjustmentForm.shape),
  ).returning<Standing>(),
  'counter.saveLoyalty': operation('owner', atChannel.extend({ loyalty: loyaltyForm })),
};
