import { router, type Href } from 'expo-router';
import { leaveUnguarded } from '@/components/ui/UnsavedGuard';

/** Leaves an editor whose draft is published or deleted, for `next` or else for where it came from. */
export const leaveEditor = (next?: Href) =>
  leaveUnguarded(() =>
    !next && router.canGoBack() ? router.back() : router.replace(next ?? '/office/campaigns'),
  );
