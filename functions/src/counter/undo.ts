import { isUndoable, undoObstacle } from '@pipfold/domain/counter/undo';
import { unuse } from '@pipfold/domain/coupons/copies';
import { refuse } from '@pipfold/domain/refusals';
import { amend, record } from '../activity/recorder';
import { markDue } from '../automations/markDue';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { requireOwn } from '../core/requireOwn';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { takeBackVisit } from '../loyalty/takeBackVisit';
import { takeBackStamp } from '../stamps/takeBackStamp';
import { memberRef, servedBy } from './atTill';

async function takeBackUse(work: Work, instanceId: string) {
  const ref = work.db.couponInstances.doc(instanceId);
  const copy = (await work.get(ref)) ?? refuse('notFound');
  const coupon = (await work.get(work.db.coupons.doc(copy.couponId))) ?? refuse('notFound');
  work.update(ref, unuse(copy, coupon));
}

/** Takes back a stamp or a redemption, with whatever it earned, and logs who did. */
export const undo: Handler<'counter.undo'> = (call, { channelId, entryId }) =>
  transact(
    call,
    once(call, async (work) => {
      const entry = requireOwn(call, await work.get(work.db.activity.doc(entryId)));
      if (!isUndoable(entry)) refuse('notFound');
      const obstacle = undoObstacle(entry, call.role, work.now);
      if (obstacle) refuse(obstacle);
      const member = entry.userId && (await work.get(memberRef(call, entry.userId)));
      if (!member) refuse('notFound');

      if (entry.kind === 'redeemed') await takeBackUse(work, entry.instanceId);
      const keptOnCard = entry.kind === 'stamped' && (await takeBackStamp(work, entry));
      amend(work, entry, { undone: true });
      await takeBackVisit(work, call, member, entry);

      record(work, call.channel, servedBy(call, member), {
        kind: 'undone',
        undid: entry.kind,
        title: entry.title,
        ...(keptOnCard && { keptOnCard }),
      });
      markDue(work, channelId, member.userId);
    }),
  );
