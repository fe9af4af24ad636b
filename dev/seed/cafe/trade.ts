import { addDays, dayOf, HOUR, type Day, type Instant } from '@pipfold/domain/time';
import type { Work } from '@pipfold/functions/core/work';
import { startOfDay } from '@pipfold/functions/core/zones';
import { randomInt, sample } from 'es-toolkit';
import { inOneCommit } from '../inOneCommit';
import { TIME_ZONE, type Stage } from '../stage';
import { happens, weightedIndex } from './chance';
import type { Cafe } from './openCafe';
import { isIn, type Patron, type Period } from './patrons';
import { serve } from './serve';

const OPENS_AT = 7;
const BUSYNESS_BY_HOUR = [6, 15, 14, 8, 6, 12, 11, 6, 6, 5, 4, 2];
const BUSYNESS_FROM_SUNDAY = [1.15, 0.85, 0.65, 0.9, 0.95, 1.1, 1.5];
const LUNCH_HOURS = [12, 13];

function comes({ member, tempted, appetiteAt }: Patron, day: Day, at: Instant) {
  const busyness = BUSYNESS_FROM_SUNDAY[new Date(day).getUTCDay()] ?? 1;
  const temptation = tempted && isIn(tempted, at) ? tempted.by : 0;
  return at > member.joinedAt && happens((appetiteAt(at) + temptation) * busyness);
}

function tradeFor(day: Day, work: Work, cafe: Cafe, patrons: Patron[], period: Period) {
  const midnight = startOfDay(day, TIME_ZONE);
  for (const patron of patrons) {
    const hour = OPENS_AT + weightedIndex(BUSYNESS_BY_HOUR);
    const at = midnight + hour * HOUR + randomInt(HOUR);
    // A period can begin mid-day, and nobody comes both before and after that.
    const cameToday = (patron.member.lastVisitAt ?? 0) >= midnight;
    if (cameToday || !isIn(period, at) || !comes(patron, day, at)) continue;

    work.now = at;
    const card = patron.eatsLunch && LUNCH_HOURS.includes(hour) ? cafe.lunchCard : cafe.coffeeCard;
    serve({ work, till: sample(cafe.tills), patron }, card);
  }
}

/** Plays the café's visits during `period`. */
export const trade = (stage: Stage, cafe: Cafe, patrons: Patron[], period: Period) =>
  inOneCommit(stage, (work) => {
    const lastDay = dayOf(period.to, TIME_ZONE);
    for (let day = dayOf(period.from, TIME_ZONE); day <= lastDay; day = addDays(day, 1)) {
      tradeFor(day, work, cafe, patrons, period);
    }
  });
