import type { Area } from '../core/handler';

export const staff = { handlers: {} } satisfies Area;
