import { couponFacts, copyStateAt } from '@pipfold/domain/coupons/copies';
import type { StampCard } from '@pipfold/domain/stamps/model';
import { withStamp } from '@pipfold/domain/stamps/progress';
import { dayOf } from '@pipfold/domain/time';
import type { ChannelCall } from '@pipfold/functions/core/handler';
import { randomId } from '@pipfold/functions/core/random';
import type { Work } from '@pipfold/functions/core/work';
import { recordVisit } from '@pipfold/functions/loyalty/recordVisit';
import { pick } from 'es-toolkit';
import { happens } from './chance';
import type { Patron } from './patrons';

/*
 * A visit at the till. Thousands of real operations would take minutes, so these apply the same
 * rules and the same recorder to patrons held in memory, and read nothing.
 */

type Visit = { work: Work; till: ChannelCall; patron: Patron };

function log({ work, till, patron }: Visit, action: Parameters<typeof recordVisit>[3]) {
  const { points, tier, entryId } = recordVisit(work, till, patron.member, action);
  patron.member = { ...patron.member, points, tier, lastVisitAt: work.now };
  return entryId;
}

function redeemACoupon(visit: Visit) {
  const { work, till, patron } = visit;
  const copy = patron.coupons.find(
    (held) => held.collectedAt < work.now && copyStateAt(held, work.now) === 'active',
  );
  if (!copy || !happens(0.8)) return;

  const use = { state: 'used', usedAt: work.now, redeemedBy: till.role.cashierId } as const;
  Object.assign(copy, use);
  work.update(work.db.couponInstances.doc(copy.id), use);
  log(visit, {
    ...couponFacts(copy),
    kind: 'redeemed',
    instanceId: copy.id,
    cohortDay: copy.collectedDay,
  });
}

function stamp(visit: Visit, card: StampCard) {
  const { work, till, patron } = visit;
  const { db, now } = work;
  const { channelId, userId } = patron.member;
  const run = withStamp({
    card,
    userId,
    now,
    today: dayOf(now, till.channel.timeZone),
    latest: patron.runs.get(card.id),
    hasGrant: true,
    idOfRound: randomId,
  });
  const facts = { stampCardId: card.id, progressId: run.id, title: card.title };
  const id = log(visit, {
    ...facts,
    ...pick(run, ['stamps', 'stampsRequired']),
    kind: 'stamped',
    cohortDay: run.startedDay,
  });
  work.create(db.stampEvents.doc(id), {
    id,
    progressId: run.id,
    channelId,
    userId,
    staffId: till.role.cashierId,
    createdAt: now,
  });

  if (run.state === 'complete') {
    run.state = 'rewarded';
    log(visit, { ...facts, kind: 'rewarded', reward: card.reward });
  }
  patron.runs.set(card.id, run);
  work.set(db.stampProgress.doc(run.id), run);
}

export function serve(visit: Visit, card: StampCard) {
  if (happens(0.12)) log(visit, { kind: 'checkedIn' });
  else stamp(visit, card);
  redeemACoupon(visit);
}
