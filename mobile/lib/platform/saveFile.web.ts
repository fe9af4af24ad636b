import type { TextFile } from './saveFile';

/** Downloads a file. */
export async function saveFile({ name, mimeType, text }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // The download starts in a later task and needs the address until then.
  await new Promise((resolve) => setTimeout(resolve));
  URL.revokeObjectURL(link.href);
}
