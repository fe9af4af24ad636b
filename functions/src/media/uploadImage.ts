import { DAY, HOUR } from '@pipfold/domain/time';
import type { Handler } from '../core/handler';
import { keyedHash } from '../core/keyedHash';
import { spend, type RateLimit } from '../core/rateLimit';
import { requireRoom } from '../core/requireRoom';
import { transactWithoutLocks } from '../core/transact';
import { reencode } from './reencode';

const UPLOADS: RateLimit = { name: 'uploads', times: 60, per: HOUR };
export const IMAGES_PER_CHANNEL = 2000;
const TIME_TO_FIND_A_USE = 2 * DAY;

export const uploadImage: Handler<'media.upload'> = async (call, { channelId, base64 }) => {
  const { db, now, services } = call;
  await transactWithoutLocks(call, (work) => spend(work, UPLOADS, channelId));
  await requireRoom(db.media.where('channelId', '==', channelId), IMAGES_PER_CHANNEL);

  // Derived from the content, so a retry lands on the same document.
  const id = keyedHash(call, 'media', channelId, base64);
  const url = `${services.config().mediaOrigin}/${id}`;
  const bytes = await reencode(Buffer.from(base64, 'base64'));
  await db.media.doc(id).set({ channelId, url, bytes, checkAt: now + TIME_TO_FIND_A_USE });
  return { url };
};
