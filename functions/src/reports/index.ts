import type { Area } from '../core/handler';

export const reports = { handlers: {} } satisfies Area;
