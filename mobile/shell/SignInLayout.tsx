import { Redirect, Stack } from 'expo-router';
import { QueryView } from '@/components/ui/QueryView';
import { useUser, useUserId } from '@/lib/session/useUser';
import { BareScreen } from './BareScreen';

/** Shows whichever step of signing in is due, and leaves once there is none. */
export function SignInLayout() {
  const userId = useUserId();
  const user = useUser();

  if (userId && user.data === undefined) {
    return (
      <BareScreen>
        <QueryView query={user} />
      </BareScreen>
    );
  }
  if (userId && user.data?.displayName !== '') return <Redirect href="/" />;

  const due = userId ? 'welcome' : 'sign-in';
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === due ? children : <Redirect href={`/${due}`} />
      }
    />
  );
}
