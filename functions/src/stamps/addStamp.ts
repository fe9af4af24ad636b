import { withStamp } from '@pipfold/domain/stamps/progress';
import { dayOf } from '@pipfold/domain/time';
import { omit } from 'es-toolkit';
import { hash } from 'node:crypto';
import { markDue } from '../automations/markDue';
import { isOfferedTo } from '../campaigns/grants';
import type { Handler } from '../core/handler';
import { requireOwn } from '../core/requireOwn';
import { atTill, memberRef, requireServable } from '../counter/atTill';
import { deliver } from '../inbox/deliver';
import { recordVisit } from '../loyalty/recordVisit';
import { latestProgress } from './queries';
import { rewardNotice } from './rewardNotice';

// Derived, so that two tills cannot both start a card. Hashed, because the log outlives accounts.
const progressId = (...parts: (string | number)[]) => hash('sha256', parts.join()).slice(0, 32);

export const addStamp: Handler<'addStamp'> = (call, { channelId, userId, stampCardId }) => {
  const { db, channel, role, now } = call;
  const cardRef = db.stampCards.doc(stampCardId);

  return atTill(call, [cardRef, memberRef(call, userId)], async (work) => {
    const card = requireOwn(call, await work.get(cardRef));
    const member = requireServable(call, await work.get(memberRef(call, userId)));

    const latest = await latestProgress(work, stampCardId, userId);
    const progress = withStamp({
      card,
      userId,
      now,
      today: dayOf(now, channel.timeZone),
      latest,
      hasGrant: await isOfferedTo(work, card, userId),
      idOfRound: (round) => progressId(userId, stampCardId, round),
    });
    const { id, title, stamps, stampsRequired } = progress;
    if (stamps === 1) work.create(db.stampProgress.doc(id), progress);
    else work.set(db.stampProgress.doc(id), progress);
    // Rewriting a full card makes this commit start again if an undo has just reopened it.
    if (latest?.state === 'complete') work.set(db.stampProgress.doc(latest.id), latest);

    const served = recordVisit(work, call, member, {
      kind: 'stamped',
      stampCardId,
      progressId: id,
      title,
      stamps,
      stampsRequired,
      cohortDay: progress.startedDay,
    });
    work.create(db.stampEvents.doc(served.entryId), {
      id: served.entryId,
      progressId: id,
      channelId,
      userId,
      staffId: role.cashierId,
      createdAt: now,
    });

    if (stamps === stampsRequired - 1) markDue(work, channelId, userId);
    if (stamps === stampsRequired) await deliver(work, [rewardNotice(channel, progress)]);
    return { ...served, run: omit(progress, ['userId']) };
  });
};
