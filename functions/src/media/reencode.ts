import { IMAGE_LIMITS } from '@pipfold/domain/media/model';
import { refuse } from '@pipfold/domain/refusals';

// No SVG: it is a program, and can name other files.
const FORMATS = ['jpeg', 'png', 'webp'];
// A small file can unpack to gigabytes. The app sends under two million pixels.
const MOST_PIXELS = 25_000_000;

/** Tried in order until one is small enough. Even pure noise fits at the last. */
const ATTEMPTS = [
  { side: IMAGE_LIMITS.side, quality: 80 },
  { side: IMAGE_LIMITS.side, quality: 55 },
  { side: 900, quality: 50 },
  { side: 400, quality: 50 },
];

const unreadable = () => refuse('imageUnreadable');

/** The image's pixels alone, upright, as a small WebP. Metadata such as a photo's place is gone. */
export async function reencode(upload: Buffer) {
  // Native code, which the other operations should not wait for when they start cold.
  const { default: sharp } = await import('sharp');
  if (upload.length === 0) unreadable();

  const image = sharp(upload, { autoOrient: true, limitInputPixels: MOST_PIXELS });
  const { format } = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();

  for (const { side, quality } of ATTEMPTS) {
    const fitted = image.clone().resize(side, side, { fit: 'inside', withoutEnlargement: true });
    const bytes = await fitted.webp({ quality }).toBuffer().catch(unreadable);
    if (bytes.length <= IMAGE_LIMITS.storedBytes) return bytes;
  }
  return refuse('imageTooLarge');
}
