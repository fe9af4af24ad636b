import { compact } from 'es-toolkit';
import type { ServerConfig } from '../core/services';
import { wayInText } from '../locales/en';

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
  const appStore = ios && { label: wayInText.appStore, href: ios.storeUrl, isStore: true };
  const play = android && { label: wayInText.play, href: android.storeUrl, isStore: true };
  const browser = webAppOrigin && { label: wayInText.browser, href: webAppOrigin + path };
  const app = { label: wayInText.app, href: `pipfold:/${path}` };

  if (/Android/.test(userAgent)) return compact([play, browser, app]);
  if (/iPhone|iPad/.test(userAgent)) return compact([appStore, browser, app]);
  return compact([browser, app, appStore, play]);
}
