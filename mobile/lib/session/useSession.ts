import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './deviceStorage';

interface Session {
  /** Remembered from the last run until Firebase has loaded and has the last word. */
  userId: string | null;
  /** The mode: the channel whose tabs are in use, or null for the customer's. */
  channelId: string | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ userId: null, channelId: null }), {
    name: 'pipfold.session',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export const setMode = (channelId: string | null) => void useSession.setState({ channelId });
