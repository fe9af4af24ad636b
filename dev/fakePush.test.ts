import { describe, expect, it, vi } from 'vitest';
import { createPushRecorder, fakeSend } from './fakePush';

const sendTo = (send, userId) =>
  send(userId, 'Title', 'Body', { kind: 'pip', id: 'p' }, { token: 't', silent: false });

describe('the fake push service', () => {
  it('hands over sends made together in one go, in order', async () => {
    const recorder = createPushRecorder({ push: 'working' });
    const record = vi.fn(recorder.record);
    const send = fakeSend(record);

    await Promise.all([sendTo(send, 'a'), sendTo(send, 'b')]);
    await sendTo(send, 'c');

    expect(recorder.sent.map(({ userId }) => userId)).toEqual(['a', 'b', 'c']);
    expect(record).toHaveBeenCalledTimes(2);
  });

  it('rejects every send and records none while it is set to refuse', async () => {
    const recorder = createPushRecorder({ push: 'refusing' });
    const send = fakeSend(recorder.record);

    const outcomes = await Promise.allSettled([sendTo(send, 'a'), sendTo(send, 'b')]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(recorder.sent).toEqual([]);
  });
});
