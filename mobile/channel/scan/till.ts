import type { Guest, Scanned, Served, ServedOnCard } from '@pipfold/domain/counter/model';
import { UNDO_WINDOW, type UndoableEntry } from '@pipfold/domain/counter/undo';

export type Undoable = Pick<UndoableEntry, 'id' | 'kind' | 'title'>;

/** Something done at this till that can still be taken back. */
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
  /** The entry of the scanned coupon's redemption, once it has one. */
  redemptionId: string | null;
  /** Newest first. */
  recent: RecentAction[];
}

export const IDLE_TILL: Till = {
  scanned: null,
  outcome: null,
  redemptionId: null,
  recent: [],
};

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
  const stillRecent = till.recent.filter(({ at }) => done.served.at - at <= UNDO_WINDOW);
  return {
    ...withGuest(till, afterServing(guest, done)),
    outcome: done,
    redemptionId: done.kind === 'redeemed' ? done.served.entryId : till.redemptionId,
    recent: [...undoablesOf(done, guest), ...stillRecent],
  };
}

/** What the Scan screen shows next. Each answer is applied in place, so nothing is read twice. */
export function nextTill(till: Till, event: TillEvent): Till {
  switch (event.kind) {
    case 'cleared':
      return { ...IDLE_TILL, recent: till.recent };
    case 'found':
      return { ...till, scanned: event.scanned, outcome: null };
    case 'refreshed':
      return guestAt(till)?.userId === event.guest.userId ? withGuest(till, event.guest) : till;
    case 'added':
      return { ...withGuest(till, event.guest), outcome: event };
    case 'undone':
      return {
        ...till,
        outcome: event,
        redemptionId: till.redemptionId === event.action.id ? null : till.redemptionId,
        recent: till.recent.filter(({ id }) => id !== event.action.id),
      };
    case 'foreign':
    case 'failed':
      return { ...till, outcome: event };
    default:
      return withDone(till, event);
  }
}
