import { z } from 'zod';
import { id } from './fields';

/** Where a page ended: the values that its last row is sorted by, and that row's id. */
export interface PageCursor {
  values: number[];
  id: string;
}

/** The input that asks for the page after a cursor, or with null for the first. */
export const after = z
  .object({ values: z.array(z.int()).max(2), id })
  .nullable()
  .default(null);
