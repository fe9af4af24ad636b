import type { Area } from '../core/handler';

export const links = { handlers: {} } satisfies Area;
