import type { User } from '@pipfold/domain/account/model';
import type { InputOf, OperationName } from '@pipfold/domain/operations';
import { addDays, dayOf, type Instant } from '@pipfold/domain/time';
import { createUser } from '@pipfold/functions/account/createUser';
import { openContext } from '@pipfold/functions/core/context';
import type { Services } from '@pipfold/functions/core/services';
import { transactWithoutLocks } from '@pipfold/functions/core/transact';
import { instantAt } from '@pipfold/functions/core/zones';
import { createServer } from '@pipfold/functions/createServer';
import type { Login } from '../desk/types';

export const TIME_ZONE = 'America/New_York';

/** The real server with a clock that can be set back, on which the demo's past is played. */
export async function openStage(live: Services, saveImage: (image: Blob) => Promise<string>) {
  // Pushes of the past would bury those that a developer is waiting for on the desk.
  const services = { ...live, push: { available: true, send: () => Promise.resolve() } };
  const context = await openContext(services);
  const serverAt = (instant: Instant) =>
    createServer({ ...services, clock: { now: () => Promise.resolve(instant) } });
  const day = (fromToday: number) => addDays(dayOf(context.now, TIME_ZONE), fromToday);

  return {
    ...context,
    day,
    moment: (fromToday: number, time: string) => instantAt(day(fromToday), time, TIME_ZONE),
    serverAt,
    call: <Name extends OperationName>(
      at: Instant,
      userId: string,
      name: Name,
      input: InputOf<Name>,
    ) => serverAt(at).call({ userId }, name, input),
    addUser: (user: Login & Partial<User>) =>
      transactWithoutLocks(context, (work) =>
        createUser(work, { pushToken: user.email, timeZone: TIME_ZONE, ...user }),
      ),
    hang: async (drawing: Promise<Buffer>) =>
      saveImage(new Blob([new Uint8Array(await drawing)], { type: 'image/webp' })),
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
