import type { Automation } from '@pipfold/domain/automations/model';
import type { AutomaticSend } from '@pipfold/domain/automations/plan';
import type { Channel } from '@pipfold/domain/channels/model';
import { heldId } from '@pipfold/domain/ids';
import { excerptOf } from '@pipfold/domain/pips/model';
import { countBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { Work } from '../core/work';
import { deliverPip } from '../pips/deliverPip';

export type AddressedSend = AutomaticSend & { userId: string };

function grantCopies(work: Work, channelId: string, couponId: string, userIds: string[]) {
  for (const [userId, copies] of Object.entries(countBy(userIds, (id) => id))) {
    const id = heldId(userId, couponId);
    work.merge(work.db.grants.doc(id), {
      id,
      userId,
      channelId,
      campaignId: couponId,
      kind: 'coupon',
      grantedAt: work.now,
      copies: FieldValue.increment(copies),
    });
  }
}

/** Delivers an automatic pip, and with each delivery grants one copy of its coupon. */
export async function sendAutomatic(
  work: Work,
  channel: Channel,
  { kind, form, pipId, couponId }: Automation,
  sends: AddressedSend[],
) {
  const { db } = work;
  const userIds = sends.map((send) => send.userId);
  const earlier = await work.getAll(userIds.map((id) => db.notifications.doc(heldId(id, pipId))));

  const notices = sends.map(({ userId, occasion, card }, index) => {
    // The first Inbox item is the grant to read the pip. A repeat gets its own item and its own view.
    const isRepeat = earlier[index] !== undefined || userIds.indexOf(userId) < index;
    if (isRepeat) work.delete(db.pipViews.doc(heldId(userId, pipId)));
    return {
      key: isRepeat ? `${pipId}_${occasion}` : pipId,
      body: excerptOf(card ? `${card.title}: ${form.body}` : form.body),
    };
  });

  const pip = { id: pipId, title: form.title, body: form.body, automation: kind };
  await deliverPip(work, channel, pip, userIds, { personalise: (index) => notices[index] ?? {} });
  if (couponId) grantCopies(work, channel.id, couponId, userIds);
}
