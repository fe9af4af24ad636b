import type { CouponDraft } from '@pipfold/domain/coupons/draft';
import type { StampCardDraft } from '@pipfold/domain/stamps/draft';
import { MINUTE } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { personName } from './names';
import neighbours from './neighbours.json' with { type: 'json' };
import { openShop, type PipPlan, type ShopProfile } from './openShop';
import type { Stage } from './stage';

/** A shop in neighbours.json. Days count from today, so the past is negative. */
type Neighbour = {
  profile: ShopProfile;
  stampCard?: Partial<StampCardDraft>;
  offer?: { from: number; until: number; pip: PipPlan; coupon?: Partial<CouponDraft> };
  /** What the demo customer has done here. */
  customer?: { stamps?: number; coupon?: 'collected' | 'used' };
};

async function playNeighbour(stage: Stage, userId: string, neighbour: Neighbour, index: number) {
  const { profile, stampCard, offer, customer } = neighbour;
  const on = (day: number) => stage.moment(day, '10:00') + index * 37 * MINUTE;
  const owner = await stage.addUser({
    email: `shop${index + 1}@example.test`,
    displayName: personName(1000 + index),
  });
  const shop = await openShop(stage, owner.id, profile, on(-120));
  const channelId = shop.channel.id;
  if (customer) await stage.call(on(-100 + index), userId, 'members.join', { channelId });

  if (stampCard) {
    const stampCardId = await shop.publishStampCard(on(-119), stampCard);
    for (const weeksAgo of range(customer?.stamps ?? 0).reverse()) {
      await stage.call(on(-3 - index - 7 * weeksAgo), owner.id, 'addStamp', {
        channelId,
        userId,
        stampCardId,
      });
    }
  }
  if (!offer) return;

  const terms = { isPublic: true, endDay: stage.day(offer.until) };
  const couponId = offer.coupon
    ? await shop.publishCoupon(on(offer.from), { ...offer.coupon, ...terms })
    : null;
  const pipId = await shop.publishPip(on(offer.from), { ...offer.pip, ...terms, couponId });
  if (!couponId || !customer?.coupon) return;

  const nextDay = on(offer.from + 1);
  await stage.call(nextDay, userId, 'inbox.markReadAbout', { refId: pipId });
  await stage.call(nextDay, userId, 'pips.view', { pipId });
  const { instanceId } = await stage.call(nextDay, userId, 'collectCoupon', { couponId, pipId });
  if (customer.coupon === 'used') {
    const { nonce } = await stage.call(on(-2), userId, 'issueRedeemToken', { instanceId });
    await stage.call(on(-2), owner.id, 'redeem', { channelId, instanceId, nonce });
  }
}

/** The other shops on the map, and the demo customer's dealings with them. */
export async function playNeighbours(stage: Stage, customerId: string) {
  for (const [index, neighbour] of (neighbours as Neighbour[]).entries()) {
    await playNeighbour(stage, customerId, neighbour, index);
  }
}
