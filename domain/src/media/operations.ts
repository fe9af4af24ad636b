import { z } from 'zod';
import { atChannel, refusedAs } from '../fields';
import { operation } from '../operation';
import { fitsUpload } from './model';

/** The address of a logo or picture. The server also checks that it is one of its own. */
export const imageUrl = z.string().min(1).max(500);

export const mediaOperations = {
  'media.upload': operation(
    'owner',
    atChannel.extend({ base64: z.string().refine(fitsUpload, refusedAs('imageTooLarge')) }),
  ).returning<{ url: string }>(),
  /** Removes an image of a channel that the caller owns, unless something still shows it. */
  'media.remove': operation('signedIn', z.object({ url: imageUrl })),
};
