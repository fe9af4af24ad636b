import type { NoPushReason } from '../inbox/push';

/** Why a recipient got no push, or nothing. `stopped`: the pip was over before their turn came. */
type Reason = NoPushReason | 'pushRefused' | 'left' | 'stopped';

/** What became of one recipient. */
export type Outcome = 'pushed' | 'heldBack' | Reason;

export type Reach = Partial<Record<Outcome, number>>;

export const REACH_TERMS = ['pushed', 'inboxOnly', 'heldBack', 'skipped'] as const;
type ReachTerm = (typeof REACH_TERMS)[number];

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

const outcomesOf = (term: ReachTerm) =>
  (Object.keys(TERM_OF) as Outcome[]).filter((outcome) => TERM_OF[outcome] === term);

/** How many recipients fall under these terms. Once a send is done, all terms give its audience. */
export const sumOf = (reach: Reach, ...terms: ReachTerm[]) =>
  terms.flatMap(outcomesOf).reduce((sum, outcome) => sum + (reach[outcome] ?? 0), 0);

export const inboxCountOf = (reach: Reach) => sumOf(reach, 'pushed', 'inboxOnly');

/** The parts of a term that has several, leaving out those that apply to nobody. */
export const reasonsOf = (reach: Reach, term: ReachTerm) =>
  outcomesOf(term)
    .filter((outcome): outcome is Reason => outcome !== term)
    .map((reason) => ({ reason, count: reach[reason] ?? 0 }))
    .filter(({ count }) => count > 0);
