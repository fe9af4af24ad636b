import { heldId, seatId } from '@pipfold/domain/ids';
import { countedAs } from '@pipfold/domain/pips/model';
import { refuse } from '@pipfold/domain/refusals';
import { recordForPip } from '../activity/recorder';
import type { Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';
import { canReadPip } from './canReadPip';

/** Counts a view once for each person and pip, the channel's own people left out. */
export const view: Handler<'pips.view'> = (call, { pipId }) =>
  transactWithoutLocks(call, async (work) => {
    const { db, userId } = call;
    const mark = db.pipViews.doc(heldId(userId, pipId));
    if (await work.get(mark)) return;

    const pip = await work.get(db.pips.doc(pipId));
    if (!pip || !(await canReadPip(call, pip, userId))) refuse('notFound');
    const [role, channel] = await Promise.all([
      work.get(db.staffRoles.doc(seatId(pip.channelId, userId))),
      work.get(db.channels.doc(pip.channelId)),
    ]);
    const isOnTeam = role?.role === 'owner' || role?.role === 'staff';
    if (isOnTeam || !channel || channel.status === 'closing') return;

    work.create(mark, { userId, channelId: channel.id });
    recordForPip(work, channel, { kind: 'viewed', count: 1, ...countedAs(pip) });
  });
