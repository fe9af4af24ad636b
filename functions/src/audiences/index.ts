import type { Area } from '../core/handler';
import { resolveAudience } from './resolveAudience';
import { deleteAudience, saveAudience } from './savedAudiences';

export const audiences = {
  handlers: { resolveAudience, 'audiences.save': saveAudience, 'audiences.delete': deleteAudience },
} satisfies Area;
