import type { Channel } from '@pipfold/domain/channels/model';
import { couponFacts } from '@pipfold/domain/coupons/copies';
import type { Coupon } from '@pipfold/domain/coupons/model';
import { heldId } from '@pipfold/domain/ids';
import { countedAs, type Pip } from '@pipfold/domain/pips/model';
import { DAY, MINUTE } from '@pipfold/domain/time';
import { record, recordForPip } from '@pipfold/functions/activity/recorder';
import { readAll } from '@pipfold/functions/core/database';
import { transactWithoutLocks } from '@pipfold/functions/core/transact';
import type { Work } from '@pipfold/functions/core/work';
import { copyOf } from '@pipfold/functions/coupons/collectCoupon';
import { chunk, random } from 'es-toolkit';
import type { Stage } from '../stage';
import { happens } from './chance';
import type { Patron, Period } from './patrons';

const READERS_PER_COMMIT = 100;

function view(work: Work, channel: Channel, userId: string, pip: Pip) {
  const id = heldId(userId, pip.id);
  work.update(work.db.notifications.doc(id), { readAt: work.now });
  work.create(work.db.pipViews.doc(id), { userId, channelId: channel.id });
  recordForPip(work, channel, { kind: 'viewed', count: 1, ...countedAs(pip) });
  if (!pip.automation && happens(0.06)) {
    recordForPip(work, channel, { kind: 'shared', count: 1, ...countedAs(pip) });
  }
}

function collect(work: Work, channel: Channel, userId: string, pip: Pip, coupon: Coupon) {
  const id = heldId(userId, `${coupon.id}_1`);
  const copy = { ...copyOf(coupon, channel, work.now), id, userId, pipId: pip.id };
  work.create(work.db.couponInstances.doc(id), copy);
  record(work, channel, { userId }, { kind: 'collected', ...couponFacts(copy) });
  return copy;
}

/** Has some of those who got a pip as `period` began open it, collect its coupon and feel `pull`. */
export async function readPips(
  stage: Stage,
  channel: Channel,
  patrons: Patron[],
  period: Period,
  pull: number,
) {
  const patronOf = new Map(patrons.map((patron) => [patron.member.userId, patron]));
  const sent = await readAll(stage.db.notifications.where('sentAt', '==', period.from));
  const openRate = random(0.45, 0.62);
  const opened = sent.filter(
    ({ id, kind, userId, refId }) =>
      kind === 'pip' && id === heldId(userId, refId) && happens(openRate),
  );

  for (const items of chunk(opened, READERS_PER_COMMIT)) {
    await transactWithoutLocks(stage, async (work) => {
      for (const { userId, refId } of items) {
        // Most open it within the hour, a few a day or two later.
        work.now = period.from + MINUTE + Math.round(Math.random() ** 4 * 2 * DAY);
        const patron = patronOf.get(userId);
        const pip = await work.get(work.db.pips.doc(refId));
        if (!patron || !pip || work.now >= period.to) continue;

        view(work, channel, userId, pip);
        patron.tempted = { from: work.now, to: period.from + 7 * DAY, by: pull };
        const coupon = pip.couponId && (await work.get(work.db.coupons.doc(pip.couponId)));
        if (coupon && happens(0.55))
          patron.coupons.push(collect(work, channel, userId, pip, coupon));
      }
    });
  }
}
