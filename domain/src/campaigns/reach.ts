import type { NoPushReason } from '../inbox/push';

/** What became of one recipient. `stopped` means that the pip was over before their turn came. */
export type Outcome = 'pushed' | NoPushReason | 'pushRefused' | 'heldBack' | 'left' | 'stopped';

export type Reach = Partial<Record<Outcome, number>>;

export const REACH_TERMS = ['pushed', 'inboxOnly', 'heldBack', 'skipped'] as const;
export type ReachTerm = (typeof REACH_TERMS)[number];

const TERM_OF: Record<Outcome, ReachTerm> = {
  pushed: 'pushed',
  switchedOff: 'inboxOnly',
  muted: 'inboxOnly',
  capped: 'inboxOnly',
  noDevice: 'inboxOnly',
  unavailable: 'inboxOnly',
  pushRefused: 'inboxOnly',
  heldBack: 'heldBack',
  left: 'skipped',
  stopped: 'skipped',
};

/** The outcomes that make up one term of the sum, leaving out those that nobody had. */
export const reasonsOf = (reach: Reach, term: ReachTerm) =>
  (Object.keys(TERM_OF) as Outcome[])
    .map((outcome) => ({ outcome, count: reach[outcome] ?? 0 }))
    .filter(({ outcome, count }) => TERM_OF[outcome] === term && count > 0);

/** How many recipients fall under these terms. Once a send is done, all terms give its audience. */
export const sumOf = (reach: Reach, ...terms: readonly ReachTerm[]) =>
  terms.flatMap((term) => reasonsOf(reach, term)).reduce((sum, { count }) => sum + count, 0);

export const inboxCountOf = (reach: Reach) => sumOf(reach, 'pushed', 'inboxOnly');
