import { isSealed } from '@pipfold/domain/automations/model';
import type { Channel } from '@pipfold/domain/channels/model';
import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { collectRefusal } from '@pipfold/domain/coupons/collecting';
import { couponFacts } from '@pipfold/domain/coupons/copies';
import {
  REMINDER_LEAD,
  type Coupon,
  type CouponInstance,
  type Validity,
} from '@pipfold/domain/coupons/model';
import { heldId, seatId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import { addDays, dayOf, type Instant } from '@pipfold/domain/time';
import { WALLET_LIMITS } from '@pipfold/domain/wallet/model';
import { pick } from 'es-toolkit';
import { record } from '../activity/recorder';
import type { Handler, UserCall } from '../core/handler';
import { startJob } from '../core/jobs';
import { once } from '../core/once';
import { requireRoom } from '../core/requireRoom';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { endOfDay } from '../core/zones';
import { enrolIfRoom } from '../members/join';
import { canReadPip } from '../pips/canReadPip';
import { alignCopies } from './alignCopies';
import { sellOutJob } from './sellOutJob';
import { findStock, takeFromStock } from './stock';

function validityOfCopy(coupon: Coupon, { timeZone }: Channel, now: Instant): Validity {
  if (!coupon.automation) return pick(coupon, ['validFrom', 'validTo', 'timeZone']);
  const lastDay = addDays(dayOf(now, timeZone), coupon.automation.lastsDays);
  return { validFrom: now, validTo: endOfDay(lastDay, timeZone), timeZone };
}

export function copyOf(
  coupon: Coupon,
  channel: Channel,
  now: Instant,
): Omit<CouponInstance, 'id' | 'userId' | 'pipId'> {
  const validity = validityOfCopy(coupon, channel, now);
  const remindAt = validity.validTo - REMINDER_LEAD;
  return {
    ...pick(coupon, ['channelId', 'title', 'offer', 'terms']),
    ...validity,
    couponId: coupon.id,
    state: 'active',
    collectedAt: now,
    collectedDay: dayOf(now, channel.timeZone),
    automation: coupon.automation?.kind ?? null,
    sealed: isSealed(coupon.automation?.kind),
    // Someone who collects on the last day has just seen when it ends.
    remindAt: remindAt > now ? remindAt : null,
    usedAt: null,
    redeemedBy: null,
  };
}

/** The pip to credit: only one that carries this coupon and that the caller can see. */
async function sourcePipId(call: UserCall, couponId: string, pipId: string) {
  const pip = (await call.db.pips.doc(pipId).get()).data();
  return pip?.couponId === couponId && (await canReadPip(call, pip, call.userId)) ? pipId : null;
}

async function collect(work: Work, { user }: UserCall, couponId: string, pipId: string | null) {
  const { db, now } = work;
  const userId = user.id;
  const own = db.couponInstances.where('userId', '==', userId);
  const coupon = (await work.get(db.coupons.doc(couponId))) ?? refuse('notFound');
  const isLimited = coupon.totalQty !== null;
  const [channel, member, grant, copies, shard] = await Promise.all([
    work.get(db.channels.doc(coupon.channelId)).then(requireOpen),
    work.get(db.members.doc(seatId(coupon.channelId, userId))),
    coupon.visibility === 'granted' ? work.get(db.grants.doc(heldId(userId, couponId))) : null,
    work.query(own.where('couponId', '==', couponId)),
    isLimited && !coupon.soldOut ? findStock(work, coupon) : null,
  ]);

  const collector = { isMember: member?.status === 'active', grant, collected: copies.length };
  const refusal = collectRefusal({ ...coupon, soldOut: isLimited && !shard }, collector, now);
  if (refusal) throw refusal;

  await Promise.all([
    enrolIfRoom(work, channel, user),
    requireRoom(own.where('state', '==', 'active'), WALLET_LIMITS.coupons, 'tooManyHeldCoupons'),
  ]);
  if (shard) takeFromStock(work, shard);
  if (shard?.remaining === 1) startJob(work, sellOutJob, { couponId });

  // Copies are numbered, so two collects that race for a member's last one claim the same id.
  const id = heldId(userId, `${couponId}_${copies.length + 1}`);
  const copy = { ...copyOf(coupon, channel, now), id, userId, pipId };
  work.create(db.couponInstances.doc(id), copy);
  record(work, channel, { userId }, { kind: 'collected', ...couponFacts(copy) });
  // The coupon was read with no lock, so an extension or a withdrawal may have missed this copy.
  work.afterCommit(() => alignCopies(work, couponId, [copy]));
  return { instanceId: id };
}

export const collectCoupon: Handler<'collectCoupon'> = async (call, { couponId, pipId }) => {
  const source = pipId ? await sourcePipId(call, couponId, pipId) : null;
  return transactWithoutLocks(
    call,
    once(call, (work) => collect(work, call, couponId, source)),
  );
};
