import type { Area } from '../core/handler';

export const campaigns = { handlers: {} } satisfies Area;
