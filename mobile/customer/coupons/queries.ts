import type { Visibility } from '@pipfold/domain/campaigns/model';
import { collectRefusal } from '@pipfold/domain/coupons/collecting';
import { COUPON_LIMITS } from '@pipfold/domain/coupons/model';
import { heldId } from '@pipfold/domain/ids';
import { DAY } from '@pipfold/domain/time';
import { sortBy } from 'es-toolkit';
import { failuresOf } from '@/lib/data/failuresOf';
import type { ListSpec } from '@/lib/data/specs';
import { useDoc, useDocs } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { useLivePagedList } from '@/lib/data/useLivePagedList';
import { useNow } from '@/lib/data/useNow';
import { useUserId } from '@/lib/session/useUser';
import { useSeat } from '../wallet/useSeat';
import { useHeldCoupons } from './useHeldCoupons';

const MOST_ON_OFFER = COUPON_LIMITS.atOnce;
// With those that sold out or were ended early, which must not crowd out the live ones.
const MOST_IN_DATE = 200;
const MOST_COPIES = MOST_ON_OFFER * COUPON_LIMITS.perMember;
const PAGE_SIZE = 20;

function useOpenTo(visibility: Visibility | null, channelId: string) {
  // Rounded down, so that the query stays the same one all day.
  const today = Math.floor(useNow() / DAY) * DAY;
  return useList(
    'coupons',
    visibility && {
      where: [
        ['channelId', '==', channelId],
        ['visibility', '==', visibility],
        ['status', 'in', ['live', 'ended']],
        ['validTo', '>', today],
      ],
      orderBy: ['validTo', 'asc'],
      limit: MOST_IN_DATE,
    },
  );
}

/** Every copy of these coupons that the user ever collected. */
function useCopiesOf(couponIds: string[]) {
  const userId = useUserId();
  const spec: ListSpec<'couponInstances'> = {
    where: [
      ['userId', '==', userId],
      ['couponId', 'in', couponIds],
    ],
    limit: MOST_COPIES,
  };
  return useList('couponInstances', couponIds.length > 0 ? spec : null, { live: true });
}

function useGrants(channelId: string | null) {
  const spec: ListSpec<'grants'> = {
    where: [
      ['userId', '==', useUserId()],
      ['channelId', '==', channelId],
      ['kind', '==', 'coupon'],
    ],
    orderBy: ['grantedAt', 'desc'],
    limit: MOST_ON_OFFER,
  };
  return useList('grants', channelId ? spec : null);
}

/** A channel's coupons that the user can collect, or could if they were not fully claimed. */
export function useCouponsOnOffer(channelId: string) {
  const now = useNow();
  const seat = useSeat(channelId);
  const isMember = seat.data?.status === 'active';
  const grants = useGrants(isMember ? channelId : null);
  const grantedIds = grants.data?.map((grant) => grant.campaignId);
  const granted = useDocs('coupons', grantedIds);
  const forMembers = useOpenTo(isMember ? 'members' : null, channelId);
  const forAnyone = useOpenTo('public', channelId);
  const sources = isMember ? [granted, forMembers, forAnyone] : [forAnyone];
  const inDate = sources
    .flatMap((source) => source.data ?? [])
    .filter(({ status, soldOut, validTo }) => (status === 'live' || soldOut) && now < validTo);
  const running = sortBy(inDate, ['soldOut']).slice(0, MOST_ON_OFFER);
  const copies = useCopiesOf(running.map((coupon) => coupon.id));

  const offers = running.flatMap((coupon) => {
    if (!copies.data) return [];
    const collector = {
      isMember,
      grant: grants.data?.find((grant) => grant.campaignId === coupon.id),
      collected: copies.data.filter((copy) => copy.couponId === coupon.id).length,
    };
    const refusal = collectRefusal(coupon, collector, now);
    return !refusal || refusal.code === 'fullyClaimed' ? [{ coupon, collector }] : [];
  });
  const asked = [seat, ...sources, ...(running.length > 0 ? [copies] : [])];
  const isWhole = asked.every(({ data }) => data !== undefined);
  return { data: isWhole ? offers : undefined, ...failuresOf([grants, ...asked]) };
}

/** One coupon, with all that decides whether the user can collect it. Null if it is not for them. */
export function useCouponOffer(couponId: string) {
  const userId = useUserId();
  const coupon = useDoc('coupons', couponId);
  const channel = useDoc('channels', coupon.data?.channelId);
  const seat = useSeat(coupon.data?.channelId);
  const copies = useCopiesOf([couponId]);
  const needsGrant = coupon.data?.visibility === 'granted';
  const grant = useDoc('grants', needsGrant ? heldId(userId, couponId) : null, { live: true });

  function offer() {
    if (!coupon.data) return coupon.data;
    if (!channel.data) return channel.data;
    if (!copies.data || seat.data === undefined || (needsGrant && grant.data === undefined)) return;
    const isMember = seat.data?.status === 'active';
    const collector = { isMember, grant: grant.data, collected: copies.data.length };
    return { coupon: coupon.data, channel: channel.data, copies: copies.data, collector };
  }
  return { data: offer(), ...failuresOf([coupon, channel, seat, copies, grant]) };
}

const PAST = {
  used: { states: ['used'], latest: 'usedAt' },
  expired: { states: ['expired', 'withdrawn'], latest: 'validTo' },
} as const;

export const usePastCoupons = (shelf: keyof typeof PAST) =>
  useLivePagedList(
    'couponInstances',
    {
      where: [
        ['userId', '==', useUserId()],
        ['state', 'in', PAST[shelf].states],
      ],
      orderBy: [PAST[shelf].latest, 'desc'],
      limit: PAGE_SIZE,
    },
    { offline: true },
  );

/** One of the user's coupons, kept current, with their membership of its channel. */
export function useOwnCopy(instanceId: string) {
  const live = useDoc('couponInstances', instanceId, { live: true });
  // The list is already on the phone, so the screen opens at once and with no network.
  const listed = useHeldCoupons().data?.find(({ id }) => id === instanceId);
  const copy = live.data === undefined ? listed : live.data;
  const seat = useSeat(copy?.channelId);
  return { data: copy && seat.data && { copy, seat: seat.data }, ...failuresOf([live, seat]) };
}
