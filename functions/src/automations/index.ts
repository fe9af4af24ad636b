import type { Area } from '../core/handler';

export const automations = { handlers: {} } satisfies Area;
