import type { MediaStore } from '@/lib/services';
import { deskClient } from './desk/client';

/** Keeps images in the desk's folder. Uploads fail while the desk's switch says so. */
export const fakeMedia = (deskUrl: string): MediaStore => ({
  upload: async ({ uri }) => deskClient(deskUrl).saveImage(await (await fetch(uri)).blob()),
  async remove(url) {
    await fetch(url, { method: 'DELETE' });
  },
});
