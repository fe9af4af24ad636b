import type { Area } from '../core/handler';
import { join } from './join';

export const members = { handlers: { 'members.join': join } } satisfies Area;
