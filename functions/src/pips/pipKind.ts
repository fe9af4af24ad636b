import { statusAt } from '@pipfold/domain/campaigns/status';
import { pipForm } from '@pipfold/domain/pips/draft';
import { heldBackCountOf } from '@pipfold/domain/pips/lift';
import type { Pip } from '@pipfold/domain/pips/model';
import { addToReach } from '../campaigns/addToReach';
import type { KindRules } from '../campaigns/kindRules';
import { windowOf } from '../campaigns/window';
import { parseOrRefuse } from '../core/dispatch';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { requireOwnImage } from '../media/requireOwnImage';
import { checkAttachedCoupon } from './attachedCoupon';
import { deliverPip } from './deliverPip';
import { requireRoomOnMap, showOnMap } from './offers';

async function updatePip(work: Work, pipId: string, changes: Partial<Pip>) {
  const ref = work.db.pips.doc(pipId);
  const pip = await work.get(ref);
  if (!pip) return;
  work.update(ref, changes);
  await showOnMap(work, { ...pip, ...changes });
}

export const pipKind: KindRules<'pip'> = {
  async plan(call, draft) {
    const form = parseOrRefuse(pipForm, draft);
    const { title, body, imageUrl, category, couponId, isPublic } = form;
    const window = windowOf(call, form);
    requireOwnImage(call, imageUrl);
    if (isPublic) await requireRoomOnMap(call);

    return {
      title,
      isPublic,
      window,
      ...(await checkAttachedCoupon(call, form, window.startsAt)),
      ...(form.measured && { holdBack: heldBackCountOf }),
      async create(work, content) {
        const pip: Pip = {
          ...content,
          body,
          imageUrl,
          category,
          couponId,
          publishAt: window.startsAt,
          expireAt: window.endsAt,
          automation: null,
        };
        work.create(work.db.pips.doc(pip.id), pip);
        await showOnMap(work, pip);
      },
    };
  },

  setStatus: (work, { id, endedAt }, status) =>
    updatePip(work, id, status === 'live' ? { status } : { status: 'expired', expireAt: endedAt }),

  extend: (work, { id }, expireAt) => updatePip(work, id, { expireAt }),

  remove: (work, { id }) => work.delete(work.db.pips.doc(id)),

  async announce(work, campaign, userIds) {
    // Read outside the commit, so that a send never holds a lock on its channel.
    const [channel, pip] = await Promise.all([
      work.db.channels.doc(campaign.channelId).get(),
      work.db.pips.doc(campaign.id).get(),
    ]).then(([ofChannel, ofPip]) => [ofChannel.data(), ofPip.data()] as const);

    if (!pip || channel?.status !== 'active' || statusAt(campaign, work.now) !== 'live') {
      return userIds.map(() => 'stopped');
    }
    return deliverPip(work, channel, pip, userIds, {
      onPushesRefused: ({ length }) =>
        transact(work, (later) =>
          addToReach(later, pip.id, { pushed: -length, pushRefused: length }),
        ),
    });
  },
};
