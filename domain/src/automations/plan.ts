import type { Member } from '../members/model';
import type { StampProgress } from '../stamps/model';
import { progressStateAt } from '../stamps/progress';
import { addDays, DAY, type Day, type Instant } from '../time';
import { DAYTIME, type Automation, type AutomationKind } from './model';

/** What one member has been sent. It outlasts leaving, so that rejoining repeats nothing. */
export interface SendHistory {
  /** The first day of the month in which the last birthday pip went. */
  birthday: Day | null;
  winBackAt: Instant | null;
  /** For each stamp card, the latest round that was told it had one stamp to go. */
  nudgedRounds: Record<string, number>;
}

export interface MemberFacts {
  member: Pick<Member, 'joinedAt' | 'lastActiveAt'>;
  birthMonth: number | null;
  cards: StampProgress[];
  /** Missing the first time that a member is looked at. */
  history: SendHistory | undefined;
}

/** The channel's clock and calendar. */
export interface ChannelTime {
  now: Instant;
  today: Day;
  instantAt: (day: Day, time: string) => Instant;
}

export interface AutomaticSend {
  kind: AutomationKind;
  /** Tells this send from the member's others of its kind. */
  occasion: string;
  card?: Pick<StampProgress, 'title'>;
}

interface Verdict {
  sends?: Omit<AutomaticSend, 'kind'>[];
  remember?: Partial<SendHistory>;
  nextAt?: Instant;
}

type Rule = (facts: MemberFacts, automation: Automation, time: ChannelTime) => Verdict;

export const NOTHING_SENT: SendHistory = { birthday: null, winBackAt: null, nudgedRounds: {} };

/** The first moment of daytime from now on. */
function nextDaytime({ now, today, instantAt }: ChannelTime) {
  const day = now < instantAt(today, DAYTIME.until) ? today : addDays(today, 1);
  return Math.max(now, instantAt(day, DAYTIME.from));
}

const firstOfMonth = (year: number, month: number): Day =>
  `${year}-${String(month).padStart(2, '0')}-01`;

const monthsSinceYearZero = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** Whether the member's present absence has had its win-back. */
export const lapseIsAnswered = (history: SendHistory | undefined, lastActiveAt: Instant) =>
  (history?.winBackAt ?? -Infinity) > lastActiveAt;

const RULES: Record<AutomationKind, Rule> = {
  welcome({ member, history }, { enabledAt }) {
    const joinedWhileOn = enabledAt !== null && enabledAt <= member.joinedAt;
    return joinedWhileOn && !history ? { sends: [{ occasion: 'joined' }] } : {};
  },

  birthday({ birthMonth, history }, _, time) {
    if (birthMonth === null) return {};
    // Twelve months lie between two, so moving from December to January gains nothing.
    const earliest = Math.max(
      monthsSinceYearZero(time.today),
      history?.birthday ? monthsSinceYearZero(history.birthday) + 12 : 0,
    );
    const year = Math.ceil((earliest - birthMonth) / 12);
    const opensIn = (year: number) => time.instantAt(firstOfMonth(year, birthMonth), DAYTIME.from);

    const dueAt = Math.max(opensIn(year), nextDaytime(time));
    if (dueAt > time.now) return { nextAt: dueAt };
    const birthday = firstOfMonth(year, birthMonth);
    return { sends: [{ occasion: birthday }], remember: { birthday }, nextAt: opensIn(year + 1) };
  },

  winBack({ member: { lastActiveAt }, history }, { form }, time) {
    const absence = form.inactiveDays * DAY;
    // A visit from now on cannot lapse before this, so tills need not report visits.
    const nextAt = time.now + absence;
    if (lapseIsAnswered(history, lastActiveAt)) return { nextAt };

    const dueAt = Math.max(lastActiveAt + absence, nextDaytime(time));
    if (dueAt > time.now) return { nextAt: dueAt };
    return { sends: [{ occasion: `${lastActiveAt}` }], remember: { winBackAt: time.now }, nextAt };
  },

  oneStampToGo({ cards, history }, _, { now }) {
    const nudgedRounds = { ...history?.nudgedRounds };
    const nearlyFull = cards.filter(
      (card) =>
        progressStateAt(card, now) === 'collecting' &&
        card.stamps === card.stampsRequired - 1 &&
        card.round > (nudgedRounds[card.stampCardId] ?? 0),
    );
    for (const card of nearlyFull) nudgedRounds[card.stampCardId] = card.round;
    return {
      sends: nearlyFull.map((card) => ({ occasion: `${card.stampCardId}_${card.round}`, card })),
      remember: { nudgedRounds },
    };
  },
};

/** What an active member gets now from the automatic pips that are on, and when to look again. */
export function planFor(facts: MemberFacts, automations: Automation[], time: ChannelTime) {
  const sends: AutomaticSend[] = [];
  let history = facts.history ?? NOTHING_SENT;
  let dueAt: Instant | null = null;

  for (const automation of automations) {
    const { kind } = automation;
    const { sends: due = [], remember, nextAt } = RULES[kind](facts, automation, time);
    sends.push(...due.map((send) => ({ ...send, kind })));
    history = { ...history, ...remember };
    if (nextAt !== undefined) dueAt = Math.min(dueAt ?? nextAt, nextAt);
  }
  return { sends, history, dueAt };
}
