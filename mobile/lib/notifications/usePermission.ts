import { useQuery, useQueryClient } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { services } from '../services';
import { askPermission, readPermission } from './system';

const queryKey = ['notificationPermission'];

/** Whether the phone lets us notify. It is read again on each return from the system's settings. */
export function usePermission() {
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => (services().push.available ? readPermission() : 'unsupported'),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function request() {
    if (permission === 'blocked') await openSettings();
    if (permission === 'unasked') client.setQueryData(queryKey, await askPermission());
  }

  return { permission, request };
}
