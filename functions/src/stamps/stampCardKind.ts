import { stampCardForm } from '@pipfold/domain/stamps/draft';
import { faceOf, STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import type { KindRules } from '../campaigns/kindRules';
import { parseOrRefuse } from '../core/dispatch';
import { requireRoom } from '../core/requireRoom';
import { liveCardsOf } from './queries';

/** A stamp card is live from Publish until its owner ends it. */
export const stampCardKind: KindRules<'stampCard'> = {
  async plan(call, draft) {
    const card = parseOrRefuse(stampCardForm, draft);
    await requireRoom(liveCardsOf(call, call.channel.id), STAMP_LIMITS.liveCards);

    return {
      title: card.title,
      window: { startsAt: call.now, endsAt: null },
      create: (work, content) =>
        work.create(work.db.stampCards.doc(content.id), {
          ...content,
          ...faceOf(card),
          expiryDays: card.expiryDays,
          status: 'live',
        }),
    };
  },

  setStatus: (work, { id }, status) => work.update(work.db.stampCards.doc(id), { status }),
};
