import { AUDIENCE_LIMITS } from '@pipfold/domain/audiences/model';
import { refuse } from '@pipfold/domain/refusals';
import { foldText } from '@pipfold/domain/text';
import type { Handler } from '../core/handler';
import { randomId } from '../core/random';
import { requireOwn } from '../core/requireOwn';
import { transact } from '../core/transact';

export const saveAudience: Handler<'audiences.save'> = (call, { channelId, name, filter }) =>
  transact(call, async (work) => {
    const saved = await work.query(work.db.audiences.where('channelId', '==', channelId));
    const namesake = saved.find((audience) => foldText(audience.name) === foldText(name));
    if (!namesake && saved.length >= AUDIENCE_LIMITS.saved) {
      refuse('limitReached', { limit: AUDIENCE_LIMITS.saved });
    }
    const { id, createdAt } = namesake ?? { id: randomId(), createdAt: work.now };
    work.set(work.db.audiences.doc(id), { id, channelId, name, filter, createdAt });
  });

export const deleteAudience: Handler<'audiences.delete'> = (call, { audienceId }) =>
  transact(call, async (work) => {
    const ref = work.db.audiences.doc(audienceId);
    const audience = await work.get(ref);
    if (audience) requireOwn(call, audience);
    work.delete(ref);
  });
