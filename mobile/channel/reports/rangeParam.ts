import { rangeChoice } from '@pipfold/domain/reports/operations';
import type { RangeChoice } from '@pipfold/domain/reports/range';

const DEFAULT_RANGE = 'last30';

/** A range as it stands in an address, so that a reload or a bookmark keeps it. */
export const toRangeParam = (range: RangeChoice) =>
  typeof range === 'string' ? range : `${range.from}_${range.to}`;

export function fromRangeParam(param: unknown): RangeChoice {
  const [from, to] = String(param).split('_');
  return rangeChoice.catch(DEFAULT_RANGE).parse(to ? { from, to } : from);
}
