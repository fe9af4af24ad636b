import type { Day } from '../time';
import type { Book, Counts, MemberEvent, Moment, PipEvent, StampPlace, Totals } from './model';

/** What one event adds to one day of one book. */
export interface Tally {
  book: Book;
  day: Day;
  totals: Totals;
}

export type CountedEvent = Moment & ((MemberEvent & { cashierId: string | null }) | PipEvent);

const PIP_METRICS = { reached: 'reached', viewed: 'views', shared: 'shares' } as const;

type Scope = 'pips' | 'coupons' | 'stampCards' | 'cashiers';

/** The same counts for the channel as a whole and for each subject that is named. */
function across(counts: Counts, subjects: Partial<Record<Scope, string | null>> = {}): Totals {
  const named = Object.entries(subjects).flatMap(([scope, id]) =>
    id ? [[scope, { [id]: counts }] as const] : [],
  );
  return { channel: counts, ...Object.fromEntries(named) };
}

const open = (day: Day, totals: Totals): Tally => ({ book: 'open', day, totals });

const bookOf = ({ sealed }: { sealed: boolean }): Book => (sealed ? 'sealed' : 'open');

/** What a stamp adds to the figures of the day on which its card was started. */
function tallyOnCard({ stampCardId, stamps, stampsRequired, cohortDay }: StampPlace) {
  const milestone = (counts: Counts) => across(counts, { stampCards: stampCardId });
  return open(cohortDay, {
    stampsReached: { [stampCardId]: { [stamps]: 1 } },
    ...(stamps === 1 && milestone({ cardsStarted: 1 })),
    ...(stamps === stampsRequired && milestone({ cardsCompleted: 1 })),
  });
}

/** The one definition of how an event counts. */
export function tally(event: CountedEvent): Tally[] {
  const { day } = event;
  switch (event.kind) {
    case 'reached':
    case 'viewed':
    case 'shared': {
      const counts = { [PIP_METRICS[event.kind]]: event.count };
      return [{ book: bookOf(event), day, totals: across(counts, { pips: event.pipId }) }];
    }
    case 'joined':
      return [open(day, across({ joins: 1 }, { cashiers: event.cashierId }))];
    case 'left':
      return [open(day, across({ leaves: 1 }))];
    case 'visited': {
      const channel = event.first ? { visits: 1, firstVisits: 1 } : { visits: 1 };
      return [open(day, { channel, visitHours: { [event.hour]: 1 } })];
    }
    case 'checkedIn':
      return [open(day, across({ checkIns: 1 }, { cashiers: event.cashierId }))];
    case 'collected': {
      const totals = across({ collects: 1 }, { coupons: event.couponId, pips: event.pipId });
      return [{ book: bookOf(event), day, totals }];
    }
    case 'redeemed': {
      const coupons = event.couponId;
      const cohort = across({ collectsUsed: 1 }, { coupons, pips: event.pipId });
      return [
        open(day, across({ redemptions: 1 }, { coupons, cashiers: event.cashierId })),
        { book: bookOf(event), day: event.cohortDay, totals: cohort },
      ];
    }
    case 'stamped': {
      const subjects = { stampCards: event.stampCardId, cashiers: event.cashierId };
      return [open(day, across({ stamps: 1 }, subjects)), tallyOnCard(event)];
    }
    case 'rewarded': {
      const subjects = { stampCards: event.stampCardId, cashiers: event.cashierId };
      return [open(day, across({ rewards: 1 }, subjects))];
    }
    case 'undone':
      return [
        open(day, across({ undos: 1 }, { cashiers: event.cashierId })),
        ...(event.keptOnCard ? [tallyOnCard(event.keptOnCard)] : []),
      ];
    case 'pointsAdjusted':
      return [];
  }
}
