import type { InboxRef } from '@pipfold/domain/inbox/model';
import type { PushService } from '@pipfold/domain/inbox/push';
import type { Switches } from './desk/types';

const SLOW_MS = 5000;

export type RecordedPush = {
  userId: string;
  title: string;
  body: string;
  ref: InboxRef;
  silent: boolean;
};

/** The vendor's side: records pushes in memory. It lives in the desk, as workers share nothing. */
export function createPushRecorder(switches: Pick<Switches, 'push'>) {
  const sent: RecordedPush[] = [];
  return {
    sent,
    async record(pushes: RecordedPush[]) {
      if (switches.push === 'refusing') throw new Error('Pushes are set to be refused.');
      if (switches.push === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      for (const push of pushes) sent.push(push);
    },
  };
}

export type PushRecorder = ReturnType<typeof createPushRecorder>;

/** The server's side. Sends made together travel to `record` together, and share its answer. */
export function fakeSend(
  record: (pushes: RecordedPush[]) => Promise<unknown>,
): PushService['send'] {
  const waiting: RecordedPush[] = [];
  let handOff: Promise<unknown>;

  return async (userId, title, body, ref, { silent }) => {
    if (waiting.length === 0) {
      handOff = new Promise((resolve) => setTimeout(resolve)).then(() => record(waiting.splice(0)));
    }
    waiting.push({ userId, title, body, ref, silent });
    await handOff;
  };
}

const deviceToken = `fake-device-${Math.random().toString(36).slice(2)}`;

/** The phone's side. Every device has a token, browsers too. */
export const fakeRegister: PushService['register'] = () => Promise.resolve(deviceToken);
