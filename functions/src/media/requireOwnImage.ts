import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';

/** Refuses an image from elsewhere: its host would learn who opens a pip, when and from where. */
export function requireOwnImage({ services }: Context, url: string | null) {
  const { imagePrefixes } = services.config();
  const isOurs = (address: string) => imagePrefixes.some((prefix) => address.startsWith(prefix));
  if (url !== null && !isOurs(url)) refuse('imageUnreadable');
}
