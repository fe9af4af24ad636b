import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { countedAs } from '@pipfold/domain/pips/model';
import { refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import { recordForPip } from '../activity/recorder';
import type { Handler, UserCall } from '../core/handler';
import { once } from '../core/once';
import { spend, type RateLimit } from '../core/rateLimit';
import { transactWithoutLocks } from '../core/transact';
import { canReadPip } from '../pips/canReadPip';
import { createLink, urlOfLink } from './createLink';

// For each person and pip, so that nobody can inflate a report.
const COUNTED_SHARES: RateLimit = { name: 'share', times: 20, per: DAY };

async function readShareable(call: UserCall, pipId: string) {
  const pip = (await call.db.pips.doc(pipId).get()).data();
  if (!pip || !(await canReadPip(call, pip, call.userId))) refuse('notFound');
  const channel = requireOpen((await call.db.channels.doc(pip.channelId).get()).data());
  return { pip, channel };
}

/** Everyone shares the same link. Two who are first at once may make one each, and both work. */
export const linkForPip: Handler<'links.forPip'> = async (call, { pipId }) => {
  const { channel } = await readShareable(call, pipId);
  return transactWithoutLocks(call, async (work) => {
    const [link] = await work.query(work.db.links.where('pipId', '==', pipId).limit(1));
    const token = link?.id ?? createLink(work, channel.id, { kind: 'pip', pipId }).token;
    return { url: urlOfLink(work, token) };
  });
};

export const countShare: Handler<'links.countShare'> = async (call, { pipId }) => {
  const { pip, channel } = await readShareable(call, pipId);
  await transactWithoutLocks(
    call,
    once(call, async (work) => {
      await spend(work, COUNTED_SHARES, call.userId, pipId);
      recordForPip(work, channel, { kind: 'shared', count: 1, ...countedAs(pip) });
    }),
  );
};
