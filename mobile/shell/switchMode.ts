import { router } from 'expo-router';
import { setMode } from '@/lib/session/useSession';
import { OFFICE_HOME } from './destinations';

/** Changes to a channel's tabs, or with null to the customer's, leaving no screen behind them. */
export function switchMode(channelId: string | null) {
  setMode(channelId);
  if (router.canDismiss()) router.dismissAll();
  router.replace(channelId ? OFFICE_HOME : '/');
}
