import type { CouponInstance } from '@pipfold/domain/coupons/model';
import { heldId, seatId } from '@pipfold/domain/ids';
import { uniqBy } from 'es-toolkit';
import type { Work } from '../core/work';
import { deliver, type Notice } from '../inbox/deliver';

type Message = Omit<Notice, 'userId' | 'channel'>;

/** Tells those holders who are still members, once each however many copies they have. */
export async function tellHolders(
  work: Work,
  copies: CouponInstance[],
  messageFor: (copy: CouponInstance) => Message,
) {
  const { db } = work;
  const messages = uniqBy(
    copies.map((copy) => ({ ...messageFor(copy), userId: copy.userId, channelId: copy.channelId })),
    ({ userId, key }) => heldId(userId, key),
  );
  const [seats, alreadySent] = await Promise.all([
    work.getAll(messages.map((to) => db.memberships.doc(seatId(to.channelId, to.userId)))),
    work.getAll(messages.map((to) => db.notifications.doc(heldId(to.userId, to.key)))),
  ]);

  const notices = messages.flatMap(({ channelId, ...message }, index) => {
    const seat = seats[index];
    if (seat?.status !== 'active' || alreadySent[index]) return [];
    return [{ ...message, channel: { ...seat.channel, id: channelId } }];
  });
  await deliver(
    work,
    notices.filter(({ channel }) => channel.status === 'active'),
  );
}
