import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { stampRows } from './stampLayout';

it.each(range(2, 31))('lays %i stamps in order, in even rows of at most ten', (total) => {
  const rows = stampRows(total);
  const lengths = rows.map((row) => row.length);

  expect(rows.flat()).toEqual(range(total));
  expect(Math.max(...lengths)).toBeLessThanOrEqual(Math.min(10, Math.min(...lengths) + 1));
});
