import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/lib/session/deviceStorage';
import { useSession } from '@/lib/session/useSession';

// Kept on the device, because a phone may end the app while its owner fetches the mailed code.
const awaited = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: 'pipfold.awaitedPath',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

let justSignedOut = false;
useSession.subscribe((session, before) => {
  if (session.userId !== before.userId) justSignedOut = session.userId === null;
});

/** Notes where a link led before sign-in got in the way. Where someone signed out is not noted. */
export function awaitPath(path: string) {
  if (!justSignedOut && path !== '/') awaited.setState({ path });
  justSignedOut = false;
}

/** The noted path, once. */
export function takeAwaitedPath() {
  const { path } = awaited.getState();
  if (path) awaited.setState({ path: null });
  return path;
}
