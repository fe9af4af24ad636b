import { callOperation } from '../api/callOperation';
import type { MediaStore } from '../services';

/** Keeps images on our own server, which checks and re-encodes each one. */
export const serverMedia: MediaStore = {
  upload: async ({ base64 }, channelId) =>
    (await callOperation('media.upload', { channelId, base64 })).url,
  remove: (url) => callOperation('media.remove', { url }),
};
