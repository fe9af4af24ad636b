import type { Area } from '../core/handler';

export const counter = { handlers: {} } satisfies Area;
