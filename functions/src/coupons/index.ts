import type { Area } from '../core/handler';

export const coupons = { handlers: {} } satisfies Area;
