import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import type { Scanned } from '@pipfold/domain/counter/model';
import { readQr, type QrContent } from '@pipfold/domain/counter/qr';
import { isCodeGood, TAP_GRACE } from '@pipfold/domain/counter/redeemCode';
import { memberNumberId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import { pick } from 'es-toolkit';
import type { ChannelCall, Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { memberRef, requireServable } from './atTill';
import { guestOf } from './guest';
import { checkCode } from './redeem';

type Scan<Kind> = (
  work: Work,
  call: ChannelCall,
  content: Extract<QrContent, { kind: Kind }>,
) => Promise<Scanned>;

/** Whose member QR this is, and their membership here if they have one. */
export async function holderOf(work: Work, call: ChannelCall, memberCode: string) {
  const { userId } = (await work.get(work.db.memberCodes.doc(memberCode))) ?? refuse('codeUnknown');
  if (userId === call.userId) refuse('cannotServeSelf');
  const member = await work.get(memberRef(call, userId));
  return { userId, member: member && requireServable(call, member) };
}

const scanMember: Scan<'member'> = async (work, call, { memberCode }) => {
  const { member } = await holderOf(work, call, memberCode);
  if (!member) return { kind: 'stranger', memberCode };
  return { kind: 'member', guest: await guestOf(work, call, member) };
};

const scanCoupon: Scan<'coupon'> = async (work, call, { instanceId, nonce }) => {
  const { copy, token, member } = await checkCode(work, call, { instanceId, nonce }, 'scan');
  // An early scan needs no record: the code itself outlasts the cashier's time to tap.
  if (!isCodeGood(token.expiresAt, work.now + TAP_GRACE)) {
    work.merge(work.db.redeemTokens.doc(nonce), { scannedAt: { [call.role.cashierId]: work.now } });
  }
  return {
    kind: 'coupon',
    coupon: { ...pick(copy, ['title', 'offer', 'terms', 'validTo']), instanceId, nonce },
    guest: await guestOf(work, call, member),
  };
};

export const scan: Handler<'counter.scan'> = (call, { code }) =>
  transactWithoutLocks(call, (work) => {
    requireOpen(call.channel);
    const content = readQr(code) ?? refuse('codeUnknown');
    return content.kind === 'member'
      ? scanMember(work, call, content)
      : scanCoupon(work, call, content);
  });

export const findMember: Handler<'counter.findMember'> = (call, { memberNo }) =>
  transactWithoutLocks(call, async (work) => {
    const { id: channelId } = requireOpen(call.channel);
    const claim = await work.get(work.db.memberNumbers.doc(memberNumberId(channelId, memberNo)));
    const member = await work.get(memberRef(call, claim?.userId ?? refuse('memberNumberUnknown')));
    return guestOf(work, call, requireServable(call, member));
  });
