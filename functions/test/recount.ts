import { countBy, groupBy, mapValues, range, uniq, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';

const METRIC_OF_FACT = {
  join: 'joins',
  leave: 'leaves',
  reach: 'reached',
  view: 'views',
  share: 'shares',
  collect: 'collects',
  redeem: 'redemptions',
  stamp: 'stamps',
  reward: 'rewards',
  checkIn: 'checkIns',
  undo: 'undos',
};

const AT_THE_TILL = ['redeem', 'stamp', 'reward', 'checkIn'];

/** A stamp that is undone too late to come off its card still fills its place there. */
export const isOnCard = ({ kind, undone, keptOnCard }) =>
  kind === 'stamp' && (!undone || keptOnCard);

/** Counts a history's diary from scratch. It shares no code with the totals or the report. */
export function recount(diary, zone) {
  const local = ({ at }) => DateTime.fromMillis(at, { zone });
  const dayOf = (fact) => local(fact).toISODate();
  const facts = diary.filter(({ undone }) => !undone);
  const ofKind = (...kinds) => facts.filter(({ kind }) => kinds.includes(kind));

  const visits = uniqBy(ofKind(...AT_THE_TILL), (fact) => `${fact.person.id} ${dayOf(fact)}`).map(
    ({ at, person }) => ({ at, person }),
  );
  const onCards = diary.filter(isOnCard);
  const runs = uniq(onCards.map(({ run }) => run)).map((run) => ({
    ...run,
    stamps: onCards.filter((stamp) => stamp.run === run).length,
  }));
  const counting = (metric, items) => items.map((item) => ({ ...item, metric }));
  const marks = [
    ...Object.entries(METRIC_OF_FACT).flatMap(([kind, metric]) => counting(metric, ofKind(kind))),
    ...counting('visits', visits),
    ...counting(
      'firstVisits',
      uniqBy(visits, ({ person }) => person),
    ),
    ...counting(
      'collectsUsed',
      ofKind('redeem').map(({ copy }) => copy),
    ),
    ...counting('cardsStarted', runs),
    ...counting(
      'cardsCompleted',
      runs.filter(({ stamps, card }) => stamps === card.size),
    ),
  ];

  const within = (items, { from, to }) =>
    items.filter((item) => dayOf(item) >= from && dayOf(item) <= to);
  const tally = (some) => countBy(some, ({ metric }) => metric);
  const membersAfter = (day) =>
    uniqBy(within(ofKind('join', 'leave'), { from: '', to: day }).reverse(), ({ person }) => person)
      .filter(({ kind }) => kind === 'join')
      .map(({ person }) => person);

  return {
    counts: (days) => tally(within(marks, days)),
    countsBy: (days, subjectOf) =>
      mapValues(groupBy(within(marks, days).filter(subjectOf), subjectOf), tally),
    members: (day) => membersAfter(day).length,
    pipCollects: (days) => within(ofKind('collect'), days).filter(({ pipId }) => pipId).length,
    busyHours: (days) =>
      range(7).map((weekday) => {
        const times = within(visits, days)
          .map(local)
          .filter((time) => time.weekday % 7 === weekday);
        return range(24).map((hour) => times.filter((time) => time.hour === hour).length);
      }),
    unfinished(days, cardId) {
      const { size } = diary.find(({ card }) => card?.id === cardId).card;
      const started = within(runs, days).filter(({ card }) => card.id === cardId);
      return range(1, size).map((count) => started.filter(({ stamps }) => stamps === count).length);
    },
    recency(now) {
      const daysAway = membersAfter(dayOf({ at: now })).map((member) => {
        const isTheirs = ({ person }) => person === member;
        const last = ofKind(...AT_THE_TILL).findLast(isTheirs) ?? ofKind('join').find(isTheirs);
        return (now - last.at) / 86_400_000;
      });
      const bounds = [0, 7, 30, 90, Infinity];
      return range(4).map(
        (band) => daysAway.filter((days) => days >= bounds[band] && days < bounds[band + 1]).length,
      );
    },
  };
}
