import type { Area } from '../core/handler';

export const audiences = { handlers: {} } satisfies Area;
