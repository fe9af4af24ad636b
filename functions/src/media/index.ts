import type { Area } from '../core/handler';
import { removeImage, removeUnusedImages } from './removeUnused';
import { uploadImage } from './uploadImage';

export const media = {
  handlers: { 'media.upload': uploadImage, 'media.remove': removeImage },
  sweeps: [removeUnusedImages],
} satisfies Area;
