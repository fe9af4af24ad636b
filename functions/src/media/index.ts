import type { Area } from '../core/handler';

export const media = { handlers: {} } satisfies Area;
