import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall, Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { deliver } from '../inbox/deliver';
import { noticeText } from '../locales/en';
import { enrolIfRoom } from '../members/join';
import { guestOf } from './guest';
import { holderOf } from './scan';

async function enrolAndTell(work: Work, { channel, role }: ChannelCall, userId: string) {
  const user = (await work.get(work.db.users.doc(userId))) ?? refuse('codeUnknown');
  await deliver(work, [
    {
      userId,
      key: `added_${channel.id}`,
      channel,
      ref: { kind: 'added', id: channel.id },
      ...noticeText.added(channel.name),
    },
  ]);
  return enrolIfRoom(work, channel, user, role.cashierId);
}

/** Enrols the holder of a scanned member QR. Doing it again changes nothing. */
export const addMember: Handler<'counter.addMember'> = (call, { memberCode }) =>
  transactWithoutLocks(call, async (work) => {
    requireOpen(call.channel);
    const { userId, member } = await holderOf(work, call, memberCode);
    return guestOf(work, call, member ?? (await enrolAndTell(work, call, userId)));
  });
