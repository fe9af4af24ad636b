import type { CouponDraft } from '@pipfold/domain/coupons/draft';
import { DAY, MINUTE } from '@pipfold/domain/time';
import { randomInt, remove } from 'es-toolkit';
import type { PipPlan } from '../openShop';
import type { Stage } from '../stage';
import { happens } from './chance';
import { playCustomer } from './playCustomer';
import { playToday } from './playToday';
import { openCafe, type Cafe } from './openCafe';
import { welcomePatrons, type Patron, type Period } from './patrons';
import posts from './posts.json' with { type: 'json' };
import { readPips } from './readPips';
import { trade } from './trade';

/** A pip in posts.json. Its day counts from today, so the past is negative. */
type Post = { day: number; lastsDays: number; pip: PipPlan; coupon?: Partial<CouponDraft> };

const POSTS = posts as Post[];
const OPENING_DAY = -183;
const JOINS = { atOpening: 30, perDay: 1.7 };
/** What reading a pip adds to the daily chance of a visit. */
const PULL = { usual: 0.04, measured: 0.2 };

async function publish(stage: Stage, cafe: Cafe, post: Post, { from }: Period) {
  const endDay = stage.day(post.day + post.lastsDays);
  const couponId = post.coupon ? await cafe.publishCoupon(from, { ...post.coupon, endDay }) : null;
  await cafe.publishPip(from, { ...post.pip, endDay, couponId });
}

/** Some of those who have stopped coming leave during the period. */
function partWays(stage: Stage, patrons: Patron[], { from, to }: Period) {
  const leavers = remove(patrons, ({ appetiteAt }) => appetiteAt(to) === 0 && happens(0.07));
  return Promise.all(
    leavers.map(({ member: { userId, channelId, lastVisitAt } }) =>
      stage.call(randomInt(Math.max(from, lastVisitAt ?? from), to), userId, 'members.leave', {
        channelId,
      }),
    ),
  );
}

/** Half a year of the café, played in order, from each of its pips to the next. */
export async function playCafe(stage: Stage, customerId: string) {
  const morningOf = (day: number) => stage.moment(day, '09:00');
  const cafe = await openCafe(stage, morningOf(OPENING_DAY) - MINUTE);
  const patrons: Patron[] = [];
  let known = 0;

  for (const [index, post] of [undefined, ...POSTS].entries()) {
    const next = POSTS[index];
    const period = {
      from: morningOf(post?.day ?? OPENING_DAY),
      to: next ? morningOf(next.day) : stage.now - 30 * MINUTE,
    };

    await stage.serverAt(period.from).sweep();
    if (post) await publish(stage, cafe, post, period);
    await readPips(
      stage,
      cafe.channel,
      patrons,
      period,
      post?.pip.measured ? PULL.measured : PULL.usual,
    );

    const count =
      Math.ceil(((period.to - period.from) / DAY) * JOINS.perDay) + (post ? 0 : JOINS.atOpening);
    patrons.push(...(await welcomePatrons(stage, cafe.channel, period, { count, known })));
    known += count;
    await trade(stage, cafe, patrons, period);
    await playCustomer(stage, cafe, customerId, period);
    await partWays(stage, patrons, period);
  }
  await playToday(stage, cafe, patrons);
}
