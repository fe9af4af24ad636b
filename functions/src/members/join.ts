import type { User } from '@pipfold/domain/account/model';
import type { Channel } from '@pipfold/domain/channels/model';
import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { seatId } from '@pipfold/domain/ids';
import { WALLET_LIMITS } from '@pipfold/domain/wallet/model';
import type { Handler } from '../core/handler';
import { requireRoom } from '../core/requireRoom';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { enrol } from './membership';
import { memberRowsOf } from './queries';

/** Enrols `user`, unless their Wallet is full. */
export async function enrolIfRoom(work: Work, channel: Channel, user: User, cashierId?: string) {
  const existing = await work.get(work.db.members.doc(seatId(channel.id, user.id)));
  if (existing?.status === 'active') return existing;

  const [member] = await Promise.all([
    enrol(work, channel, user, cashierId),
    requireRoom(memberRowsOf(work, { userId: user.id }), WALLET_LIMITS.cards, 'walletFull'),
  ]);
  return member;
}

export const join: Handler<'members.join'> = (call, { channelId }) =>
  transactWithoutLocks(call, async (work) => {
    const channel = requireOpen(await work.get(work.db.channels.doc(channelId)));
    const { memberNo } = await enrolIfRoom(work, channel, call.user);
    return { memberNo };
  });
