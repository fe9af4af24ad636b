import type { Counts, Metric } from '../activity/model';

/** "2 of 4". */
export interface Rate {
  part: number;
  whole: number;
}

/** Null for a share of nothing. */
export const ratioOf = ({ part, whole }: Rate) => (whole > 0 ? part / whole : null);

const rate =
  (part: Metric, whole: Metric) =>
  (counts: Counts): Rate => ({ part: counts[part] ?? 0, whole: counts[whole] ?? 0 });

/** Of the coupons collected in a range, those used so far. */
export const redemptionRate = rate('collectsUsed', 'collects');

/** Of the cards started in a range, those filled so far. */
export const completionRate = rate('cardsCompleted', 'cardsStarted');

/** Anyone can open a public pip, so this can pass 100%. */
export const viewRate = rate('views', 'reached');
