import type { Area } from '../core/handler';

export const inbox = { handlers: {} } satisfies Area;
