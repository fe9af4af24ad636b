import type { Guest, Scanned, Served, ServedOnCard } from '@pipfold/domain/counter/model';
import { UNDO_WINDOW, type UndoableEntry } from '@pipfold/domain/counter/undo';

export type Undoable = Pick<UndoableEntry, 'id' | 'kind' | 'title'>;

/** Something done at this till that could be taken back. */
export type RecentAction = Undoable &
  Pick<UndoableEntry, 'at'> &
  Pick<Guest, 'memberNo' | 'displayName'>;

export type Done =
  | { kind: 'stamped'; served: ServedOnCard }
  | { kind: 'rewarded'; served: ServedOnCard }
  | { kind: 'redeemed'; served: Served; title: string }
  | { kind: 'checkedIn'; served: Served };

/** The answer to the last thing that the cashier did. */
export type Outcome =
  | Done
  | { kind: 'added'; guest: Guest }
  | { kind: 'undone'; action: RecentAction }
  | { kind: 'foreign' }
  | { kind: 'failed'; error: Error; retry: () => void };

export type TillEvent =
  | Outcome
  | { kind: 'cleared' }
  | { kind: 'found'; scanned: Scanned }
  | { kind: 'refreshed'; guest: Guest };

export interface Till {
  scanned: Scanned | null;
  outcome: Outcome | null;
  /** Done for the customer on screen, newest first. */
  ofTurn: RecentAction[];
}

export const IDLE_TILL: Till = { scanned: null, outcome: null, ofTurn: [] };

export const withoutAction = (actions: RecentAction[], { id }: RecentAction) =>
  actions.filter((action) => action.id !== id);

/** Puts an action first, and drops those that it is by now too late to undo. */
export const withLatest = (actions: RecentAction[], latest: RecentAction) => [
  latest,
  ...withoutAction(actions, latest).filter(({ at }) => latest.at - at <= UNDO_WINDOW),
];

export const guestAt = ({ scanned }: Till) =>
  scanned && scanned.kind !== 'stranger' ? scanned.guest : null;

const withGuest = (till: Till, guest: Guest): Till => ({
  ...till,
  scanned: till.scanned?.kind === 'coupon' ? { ...till.scanned, guest } : { kind: 'member', guest },
});

function afterServing(guest: Guest, { served }: Done): Guest {
  const { points, tier, at } = served;
  const runs =
    'run' in served
      ? [...guest.runs.filter(({ id }) => id !== served.run.id), served.run]
      : guest.runs;
  return { ...guest, points, tier, runs, lastVisitAt: at, visitedToday: true };
}

function undoablesOf(done: Done, { memberNo, displayName }: Guest): RecentAction[] {
  const shared = { id: done.served.entryId, at: done.served.at, memberNo, displayName };
  if (done.kind === 'redeemed') return [{ ...shared, kind: done.kind, title: done.title }];
  return done.kind === 'stamped'
    ? [{ ...shared, kind: done.kind, title: done.served.run.title }]
    : [];
}

function withDone(till: Till, done: Done): Till {
  const guest = guestAt(till);
  if (!guest) return till;
  return {
    ...withGuest(till, afterServing(guest, done)),
    outcome: done,
    ofTurn: [...undoablesOf(done, guest), ...till.ofTurn],
  };
}

/** What the Scan screen shows next. Each answer is applied in place, so nothing is read twice. */
export function nextTill(till: Till, event: TillEvent): Till {
  switch (event.kind) {
    case 'cleared':
      return IDLE_TILL;
    case 'found':
      return { ...till, scanned: event.scanned, outcome: null };
    case 'refreshed':
      return guestAt(till)?.userId === event.guest.userId ? withGuest(till, event.guest) : till;
    case 'added':
      return { ...withGuest(till, event.guest), outcome: event };
    case 'undone':
      return { ...till, outcome: event, ofTurn: withoutAction(till.ofTurn, event.action) };
    case 'foreign':
    case 'failed':
      return { ...till, outcome: event };
    default:
      return withDone(till, event);
  }
}
