import type { Totals } from './model';

interface NumberTree {
  [key: string]: number | NumberTree;
}

function addInto(sum: NumberTree, part: NumberTree, sign: number) {
  for (const [key, value] of Object.entries(part)) {
    sum[key] =
      typeof value === 'number'
        ? ((sum[key] as number | undefined) ?? 0) + sign * value
        : addInto((sum[key] as NumberTree | undefined) ?? {}, value, sign);
  }
  return sum;
}

export const sumTotals = (parts: Totals[]): Totals =>
  parts.reduce<NumberTree>((sum, part) => addInto(sum, part as NumberTree, 1), {});

export const negateTotals = (totals: Totals): Totals => addInto({}, totals as NumberTree, -1);
