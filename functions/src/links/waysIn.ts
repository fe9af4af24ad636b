import { compact } from 'es-toolkit';
import type { ServerConfig } from '../core/services';

export interface WayIn {
  label: string;
  href: string;
  isStore?: boolean;
}

/**
 * The ways to reach `path` in Pipfold, best first. A phone that has the app would have opened the
 * link there, so on a phone its store comes first.
 */
export function waysIn(
  { ios, android, webAppOrigin }: ServerConfig,
  path: string,
  userAgent = '',
): WayIn[] {
  const appStore = ios && { label: 'Get it on the App Store', href: ios.storeUrl, isStore: true };
  const play = android && { label: 'Get it on Google Play', href: android.storeUrl, isStore: true };
  const browser = webAppOrigin && { label: 'Continue in the browser', href: webAppOrigin + path };
  const app = { label: 'Open the Pipfold app', href: `pipfold:/${path}` };

  if (/Android/.test(userAgent)) return compact([play, browser, app]);
  if (/iPhone|iPad/.test(userAgent)) return compact([appStore, browser, app]);
  return compact([browser, app, appStore, play]);
}
