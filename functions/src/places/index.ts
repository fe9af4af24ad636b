import type { Area } from '../core/handler';

export const places = { handlers: {} } satisfies Area;
