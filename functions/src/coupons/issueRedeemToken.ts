import { catchUp, requireRedeemable } from '@pipfold/domain/coupons/copies';
import { REDEEM_CODE_LIFETIME } from '@pipfold/domain/coupons/model';
import { seatId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import { HOUR } from '@pipfold/domain/time';
import type { Handler } from '../core/handler';
import { randomId } from '../core/random';
import { spend, type RateLimit } from '../core/rateLimit';
import { disposedAt } from '../core/records';
import { transactWithoutLocks } from '../core/transact';

// A redeem screen that is left open asks for 60 codes an hour.
const CODES: RateLimit = { name: 'redeemCodes', times: 300, per: HOUR };

export const issueRedeemToken: Handler<'issueRedeemToken'> = (call, { instanceId }) =>
  transactWithoutLocks(call, async (work) => {
    const { db, now, userId } = call;
    const copy = await work.get(db.couponInstances.doc(instanceId));
    if (copy?.userId !== userId) refuse('notFound');

    const { channelId } = copy;
    const [coupon, seat] = await Promise.all([
      work.get(db.coupons.doc(copy.couponId)),
      work.get(db.memberships.doc(seatId(channelId, userId))),
      spend(work, CODES, userId),
    ]);
    // A withdrawal takes a moment to reach every copy.
    requireRedeemable({ ...copy, ...catchUp(copy, coupon ?? refuse('notFound')) }, now);
    if (seat?.status !== 'active') refuse('notMember');
    if (seat.channel.status === 'suspended') refuse('channelSuspended');

    const nonce = randomId();
    const expiresAt = now + REDEEM_CODE_LIFETIME;
    work.create(db.redeemTokens.doc(nonce), {
      instanceId,
      channelId,
      userId,
      nonce,
      expiresAt,
      scannedAt: {},
      ...disposedAt(expiresAt + HOUR),
    });
    return { nonce };
  });
