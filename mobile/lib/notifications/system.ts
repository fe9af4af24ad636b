import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** `unasked` also covers a refusal after which the system still lets us ask. */
type Permission = 'granted' | 'unasked' | 'blocked' | 'unsupported';

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

// Android neither asks nor gives a token until a channel exists. Sound belongs to the channel there.
async function createAndroidChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: t('inbox.notifications.androidChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('silent', {
    name: t('inbox.notifications.androidQuietChannel'),
    importance: Notifications.AndroidImportance.LOW,
  });
}

export const readPermission = async (): Promise<Permission> =>
  permissionOf(await Notifications.getPermissionsAsync());

export async function askPermission(): Promise<Permission> {
  await createAndroidChannels();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** The phone's own APNs or FCM token, which any vendor can send to. Never prompts. */
export async function readDeviceToken(): Promise<string | null> {
  if ((await readPermission()) !== 'granted') return null;
  await createAndroidChannels();
  return String((await Notifications.getDevicePushTokenAsync()).data);
}

/**
 * Shows pushes while the app is open, and reports the data of each one that is tapped, starting
 * with the one that launched the app. Returns how to stop.
 */
export function watchNotifications(onTap: (data: unknown) => void) {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function report(response: Notifications.NotificationResponse | null) {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    // Or it would open again for the next account that signs in.
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }

  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
