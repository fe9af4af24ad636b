import type { Channel } from '@pipfold/domain/channels/model';
import type { CouponInstance } from '@pipfold/domain/coupons/model';
import type { Member } from '@pipfold/domain/members/model';
import type { StampProgress } from '@pipfold/domain/stamps/model';
import { DAY, type Instant } from '@pipfold/domain/time';
import { randomInt } from 'es-toolkit';
import { addMembers } from '../addMembers';
import { personName } from '../names';
import type { Stage } from '../stage';
import { happens, weightedIndex } from './chance';

export type Period = { from: Instant; to: Instant };

export const isIn = ({ from, to }: Period, at: Instant) => at >= from && at < to;

/** A member of the café, with the habits that decide what they do next. */
export type Patron = {
  member: Member;
  /** How likely they are to come on an ordinary day at this time. */
  appetiteAt: (at: Instant) => number;
  /** A pip that they have read makes a visit likelier for a while. */
  tempted?: Period & { by: number };
  eatsLunch: boolean;
  /** Their latest run at each stamp card. */
  runs: Map<string, StampProgress>;
  coupons: CouponInstance[];
};

const OCCASIONAL = {
  share: 55,
  visitsPerDay: 0.028,
  staysDays: Infinity,
  tags: ['student', 'weekends'],
};
const HABITS = [
  { share: 8, visitsPerDay: 0.6, staysDays: Infinity, tags: ['vip', 'early bird', 'neighbor'] },
  { share: 22, visitsPerDay: 0.1, staysDays: Infinity, tags: ['oat milk', 'neighbor'] },
  { share: 15, visitsPerDay: 0.08, staysDays: 25, tags: [] },
  OCCASIONAL,
];

/** People who join at some time in `period`. `known` is how many came before them. */
export async function welcomePatrons(
  stage: Stage,
  channel: Channel,
  period: Period,
  { count, known }: { count: number; known: number },
): Promise<Patron[]> {
  const habits = Array.from(
    { length: count },
    () => HABITS[weightedIndex(HABITS.map(({ share }) => share))],
  );
  const added = await addMembers(stage.services, channel, count, (index) => ({
    joinedAt: randomInt(period.from, period.to),
    user: {
      displayName: personName(known + index),
      birthMonth: happens(0.7) ? randomInt(1, 13) : null,
      notifyEnabled: happens(0.88),
    },
    member: { tags: habits[index]?.tags.filter((tag) => tag === 'vip' || happens(0.3)) ?? [] },
  }));

  return added.map(({ member }, index) => {
    const { visitsPerDay, staysDays } = habits[index] ?? OCCASIONAL;
    const appetiteAt = (at: Instant) => (at < member.joinedAt + staysDays * DAY ? visitsPerDay : 0);
    return { member, appetiteAt, eatsLunch: happens(0.6), runs: new Map(), coupons: [] };
  });
}
