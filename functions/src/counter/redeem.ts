import { isCodeGood } from '@pipfold/domain/counter/redeemCode';
import { catchUp, couponFacts, requireRedeemable } from '@pipfold/domain/coupons/copies';
import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall, Handler } from '../core/handler';
import type { Work } from '../core/work';
import { recordVisit } from '../loyalty/recordVisit';
import { atTill, memberRef, requireServable } from './atTill';

interface RedeemCode {
  instanceId: string;
  nonce: string;
}

const refsOfCode = ({ db }: ChannelCall, { instanceId, nonce }: RedeemCode) =>
  [db.couponInstances.doc(instanceId), db.redeemTokens.doc(nonce)] as const;

/**
 * What a redeem code stands for, if it can be scanned or redeemed now. "Already used" is checked
 * before "Code expired", so that a rescan gives the same answer however late it comes.
 */
export async function checkCode(
  work: Work,
  call: ChannelCall,
  code: RedeemCode,
  purpose: 'scan' | 'redeem',
) {
  const [copyRef, tokenRef] = refsOfCode(call, code);
  const [stored, found] = await Promise.all([work.get(copyRef), work.get(tokenRef)]);
  const token = found?.instanceId === code.instanceId ? found : undefined;

  // Another shop's code looks the same as one that never existed.
  if (stored?.channelId !== call.channel.id) refuse('codeUnknown');
  if (stored.usedAt !== null) refuse('alreadyUsed', { usedAt: stored.usedAt });
  // "Code expired" for a made-up nonce would tell the shop who holds a birthday coupon.
  if (!token) refuse(stored.sealed ? 'codeUnknown' : 'codeExpired');

  const scannedAt = purpose === 'redeem' ? token.scannedAt[call.role.cashierId] : undefined;
  if (!isCodeGood(token.expiresAt, work.now, scannedAt)) refuse('codeExpired');

  const [coupon, member] = await Promise.all([
    work.get(work.db.coupons.doc(stored.couponId)),
    work.get(memberRef(call, stored.userId)),
  ]);
  // An extension or a withdrawal counts before its job has reached this copy.
  const copy = { ...stored, ...(coupon && catchUp(stored, coupon)) };
  requireRedeemable(copy, work.now);
  return { copy, token, member: requireServable(call, member) };
}

export const redeem: Handler<'redeem'> = (call, code) =>
  atTill(call, [...refsOfCode(call, code)], async (work) => {
    const { copy, member } = await checkCode(work, call, code, 'redeem');
    work.update(work.db.couponInstances.doc(copy.id), {
      state: 'used',
      usedAt: work.now,
      redeemedBy: call.role.cashierId,
    });
    return recordVisit(work, call, member, {
      ...couponFacts(copy),
      kind: 'redeemed',
      instanceId: copy.id,
      cohortDay: copy.collectedDay,
    });
  });
