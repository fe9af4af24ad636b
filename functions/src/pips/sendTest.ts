import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { pipMessage } from '@pipfold/domain/pips/draft';
import { excerptOf } from '@pipfold/domain/pips/model';
import { HOUR } from '@pipfold/domain/time';
import { storeDraft } from '../campaigns/drafts';
import { parseOrRefuse } from '../core/dispatch';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { spend, type RateLimit } from '../core/rateLimit';
import { transact } from '../core/transact';
import { deliver, type Notice } from '../inbox/deliver';

const TESTS: RateLimit = { name: 'pipTests', times: 30, per: HOUR };

export const sendTest: Handler<'pips.sendTest'> = (call, { channelId, campaignId: id, draft }) =>
  transact(
    call,
    once(call, async (work) => {
      const { title, body } = parseOrRefuse(pipMessage, draft);
      const notice: Notice = {
        userId: call.userId,
        // Not the bare id, which would be a grant and would collide with the real send.
        key: `test_${id}`,
        channel: requireOpen(call.channel),
        ref: { kind: 'test', id },
        title,
        body: excerptOf(body),
      };
      await spend(work, TESTS, call.userId);
      await storeDraft(call, work, { id, channelId, kind: 'pip', draft });
      const [outcome] = await deliver(work, [notice]);
      return { pushed: outcome === 'pushed' };
    }),
  );
