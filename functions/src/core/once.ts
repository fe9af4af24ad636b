import { DAY } from '@pipfold/domain/time';
import type { Requester } from './handler';
import { disposedAt } from './records';
import type { Work } from './work';

/**
 * Wraps a transaction's body so that a retry of the same request gets the first answer and does
 * nothing: `transact(call, once(call, async (work) => …))`.
 */
export function once<Answer>(
  { userId, receiptId }: Requester,
  body: (work: Work) => Answer | Promise<Answer>,
) {
  return async (work: Work): Promise<Answer> => {
    if (!receiptId) return body(work);

    const ref = work.db.receipts.doc(receiptId);
    const receipt = await work.get(ref);
    if (receipt) return receipt.answer as Answer;

    const answer = await body(work);
    work.create(ref, { userId, answer: answer ?? null, ...disposedAt(work.now + DAY) });
    return answer;
  };
}
