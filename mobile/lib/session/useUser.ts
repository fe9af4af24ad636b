import { useDoc } from '../data/useDoc';
import { useSession } from './useSession';

/** For screens behind sign-in. It is empty only in the last frame before a sign-out leaves them. */
export const useUserId = () => useSession((session) => session.userId ?? '');

export const useUser = () => useDoc('users', useUserId(), { live: true, offline: true });
