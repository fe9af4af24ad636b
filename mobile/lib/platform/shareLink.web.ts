import { copyLink } from './copyLink';
import type { SharedLink } from './shareLink';

/** Opens the browser's share sheet, or copies the link where it has none or refuses. */
export async function shareLink(link: SharedLink) {
  if (!navigator.share) return copyLink(link.url);
  try {
    await navigator.share(link);
    return true;
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    return dismissed ? false : copyLink(link.url);
  }
}
