import type { Area } from '../core/handler';

export const pips = { handlers: {} } satisfies Area;
