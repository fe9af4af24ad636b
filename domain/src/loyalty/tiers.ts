import type { LoyaltySettings } from '../channels/model';
import { TIERS, type Tier } from '../members/model';

export interface Standing {
  tier: Tier;
  points: number;
}

/** The tiers above `tier` that points lead to, lowest first. */
function stepsAbove(tier: Tier, { silverAt, goldAt }: LoyaltySettings) {
  const thresholds = { basic: null, silver: silverAt, gold: goldAt };
  return TIERS.slice(TIERS.indexOf(tier) + 1).flatMap((next) => {
    const at = thresholds[next];
    return at === null ? [] : [{ tier: next, at }];
  });
}

/** A standing after gaining or losing points. Only a gain promotes, and nothing demotes. */
export function withPoints(standing: Standing, change: number, loyalty: LoyaltySettings): Standing {
  const points = standing.points + change;
  const reached = stepsAbove(standing.tier, loyalty).filter(({ at }) => change > 0 && points >= at);
  return { points, tier: reached.at(-1)?.tier ?? standing.tier };
}

/**
 * The way to the next tier, or null if points lead no higher. `pointsToGo` is 0 for someone who
 * was past a threshold before it was set: their next points promote them.
 */
export function nextTier({ tier, points }: Standing, loyalty: LoyaltySettings) {
  const [next] = stepsAbove(tier, loyalty);
  if (!next) return null;
  return {
    ...next,
    pointsToGo: Math.max(next.at - points, 0),
    share: Math.min(points / next.at, 1),
  };
}
