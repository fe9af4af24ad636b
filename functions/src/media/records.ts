import type { Instant } from '@pipfold/domain/time';

/** One image. Its id is unguessable, and is the last part of its address. */
export interface MediaFile {
  channelId: string;
  url: string;
  /** WebP, exempt from indexing. */
  bytes: Buffer;
  /** When the sweep next looks whether anything still shows it. */
  checkAt: Instant;
}
