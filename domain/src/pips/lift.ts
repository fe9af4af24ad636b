import { refuse } from '../refusals';
import { DAY, type Instant } from '../time';

export const TRIAL = { leastAudience: 200, heldBackShare: 0.2, days: 7 } as const;

/** How many people a group has, and how many of them visited. */
export interface TrialGroup {
  size: number;
  visited: number;
}

export interface Trial {
  sent: TrialGroup;
  heldBack: TrialGroup;
}

const Z_95 = 1.959964;

export const trialEndOf = (sentAt: Instant) => sentAt + TRIAL.days * DAY;

/** How many of an audience are kept from a measured pip. */
export function heldBackCountOf(audienceSize: number) {
  if (audienceSize < TRIAL.leastAudience) {
    refuse('audienceTooSmallToMeasure', { limit: TRIAL.leastAudience });
  }
  return Math.round(audienceSize * TRIAL.heldBackShare);
}

export const visitRateOf = ({ size, visited }: TrialGroup) => visited / size;

/** How far Wilson's 95% score interval reaches below and above a group's visit rate. */
function wilsonMargins(group: TrialGroup) {
  const { size } = group;
  const rate = visitRateOf(group);
  const pull = Z_95 ** 2 / size;
  const centre = (rate + pull / 2) / (1 + pull);
  const radius = (Z_95 * Math.sqrt((rate * (1 - rate) + pull / 4) / size)) / (1 + pull);
  return { below: rate - (centre - radius), above: centre + radius - rate };
}

/** The difference between the two visit rates, with Newcombe's 95% hybrid score interval. */
export function rateDifferenceOf({ sent, heldBack }: Trial) {
  const estimate = visitRateOf(sent) - visitRateOf(heldBack);
  const ofSent = wilsonMargins(sent);
  const ofHeldBack = wilsonMargins(heldBack);
  return {
    estimate,
    low: estimate - Math.hypot(ofSent.below, ofHeldBack.above),
    high: estimate + Math.hypot(ofSent.above, ofHeldBack.below),
  };
}

function verdictOn(low: number, high: number) {
  if (low > 0) return 'more';
  return high < 0 ? 'fewer' : 'tooFewToTell';
}

/** The pip's effect in customers, among those it was sent to. */
export function effectOf(trial: Trial) {
  const { estimate, low, high } = rateDifferenceOf(trial);
  // Adding zero turns a rounded -0 into 0.
  const inCustomers = (rate: number) => Math.round(rate * trial.sent.size) + 0;
  return {
    verdict: verdictOn(low, high),
    extra: inCustomers(estimate),
    low: inCustomers(low),
    high: inCustomers(high),
  } as const;
}
