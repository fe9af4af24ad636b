import type { RecordedPush } from '../fakePush';
import type { CaughtMail, Login, SignIn, Switches } from './types';

/** The desk's API, for stand-ins, tests and benchmarks. */
export function deskClient(deskUrl: string) {
  async function request<Reply>(path: string, body?: unknown): Promise<Reply> {
    const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
    const init = body === undefined ? undefined : { ...post, body: JSON.stringify(body) };
    const response = await fetch(`${deskUrl}/api/${path}`, init);
    if (!response.ok) throw new Error(`The dev desk refused ${path}: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  return {
    /** Caught mail, oldest first: all of it, or one address's. */
    mail: (to = '') => request<CaughtMail[]>(`mail?${new URLSearchParams({ to })}`),
    /** Recorded pushes, oldest first: all of them, or one user's. */
    pushes: (userId = '') => request<RecordedPush[]>(`pushes?${new URLSearchParams({ userId })}`),
    recordPushes: (pushes: RecordedPush[]) => request<object>('pushes', pushes),
    /** A custom token for an address, with no mailed code. */
    signIn: (login: Login): ReturnType<SignIn> => request('sign-in', login),
    now: async () => (await request<{ now: number }>('clock')).now,
    /** Moves the server's time and resolves once the sweeps have run. Zero only runs the sweeps. */
    advanceClock: (advanceMs: number) => request<{ now: number }>('clock', { advanceMs }),
    /** Keeps an image in the desk's folder, and resolves with its address. */
    async saveImage(image: Blob) {
      const response = await fetch(`${deskUrl}/media`, { method: 'POST', body: image });
      if (!response.ok) throw new Error(await response.text());
      return `${deskUrl}/media/${(await response.json()).name}`;
    },
    switches: () => request<Switches>('switches'),
    setSwitches: (changes: Partial<Switches>) => request<Switches>('switches', changes),
  };
}

export type DeskClient = ReturnType<typeof deskClient>;
