import type { Area } from '../core/handler';
import { markAllRead, markReadAbout } from './markRead';

export const inbox = {
  handlers: { 'inbox.markAllRead': markAllRead, 'inbox.markReadAbout': markReadAbout },
} satisfies Area;
