import type { MediaStore } from '@/lib/services';

/** Keeps images in the desk's folder. Uploads fail while the desk's switch says so. */
export const fakeMedia = (deskUrl: string): MediaStore => ({
  async upload({ uri }) {
    const body = await (await fetch(uri)).blob();
    const response = await fetch(`${deskUrl}/media`, { method: 'POST', body });
    if (!response.ok) throw new Error(await response.text());
    return `${deskUrl}/media/${(await response.json()).name}`;
  },
  async remove(url) {
    await fetch(url, { method: 'DELETE' });
  },
});
