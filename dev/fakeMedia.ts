import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/lib/services';
import { deskClient } from './desk/client';

/** Keeps images in a folder on the phone. Uploads fail while the desk's switch says so. */
export const fakeMedia = (deskUrl: string): MediaStore => ({
  async upload({ uri }, path) {
    const { media } = await deskClient(deskUrl).switches();
    if (media === 'failing') throw new Error('Uploads are set to fail.');

    const folder = new Directory(Paths.document, 'media', path);
    folder.create({ intermediates: true, idempotent: true });
    const picked = new File(uri);
    const kept = new File(folder, picked.name);
    await picked.copy(kept);
    return kept.uri;
  },
  remove: async (url) => new File(url).delete(),
});
