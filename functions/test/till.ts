import { sumTotals } from '@pipfold/domain/activity/totals';
import { couponQr, memberQr } from '@pipfold/domain/counter/qr';
import { seatId } from '@pipfold/domain/ids';
import { BLANK_STAMP_CARD } from '@pipfold/domain/stamps/draft';
import { STAMP_INTERVAL } from '@pipfold/domain/stamps/model';
import { countBy } from 'es-toolkit';
import { readAll } from '../src/core/database';
import { publish } from './campaigns';
import { publishCoupon } from './coupons';
import { createTestServer } from './testServer';

/** How many of these calls succeeded, and how many failed with each code. */
export const outcomesOf = async (calls) =>
  countBy(await Promise.allSettled(calls), (call) =>
    call.status === 'fulfilled' ? 'done' : call.reason.code,
  );

/** A shop with a cashier and a member. Actions are that cashier's, for that member, unless named. */
export async function openTill({ server = createTestServer(), ...form } = {}) {
  const shop = await server.addChannel(form);
  const { channel, channelId } = shop;
  const [cashier, member] = await Promise.all([
    server.addStaff(channel),
    server.addMember(channel),
  ]);
  const { db } = server;

  const act = (name, input, { by = cashier, requestId } = {}) =>
    server.call(by, name, { channelId, ...input }, { requestId });
  const ofChannel = (collection) => readAll(collection.where('channelId', '==', channelId));

  const till = {
    ...shop,
    server,
    cashier,
    member,
    act,
    scanMember: ({ memberCode } = member) => act('counter.scan', { code: memberQr(memberCode) }),
    scanCoupon: ({ instanceId, nonce }, options) =>
      act('counter.scan', { code: couponQr(instanceId, nonce) }, options),
    redeem: (code, options) => act('redeem', code, options),
    stamp: (stampCardId, { to = member, ...options } = {}) =>
      act('addStamp', { stampCardId, userId: to.id }, options),
    giveReward: ({ run }) => act('counter.giveReward', { progressId: run.id }),
    checkIn: () => act('counter.checkIn', { userId: member.id }),
    undo: ({ entryId }, options) => act('counter.undo', { entryId }, options),
    leave: () => server.call(member, 'members.leave', { channelId }),
    rejoin: () => server.call(member, 'members.join', { channelId }),

    addCard: (fields = {}) =>
      publish(server, shop, 'stampCard', {
        ...BLANK_STAMP_CARD,
        title: 'Coffee card',
        reward: 'A free coffee',
        stampsRequired: 3,
        ...fields,
      }),

    /** Gives `count` stamps, each ten minutes after whatever came before it. */
    async stampTimes(stampCardId, count) {
      const stamps = [];
      while (stamps.length < count) {
        server.advance(STAMP_INTERVAL);
        stamps.push(await till.stamp(stampCardId));
      }
      return stamps;
    },

    freshCode: async ({ instanceId }, holder = member) => ({
      instanceId,
      nonce: (await server.call(holder, 'issueRedeemToken', { instanceId })).nonce,
    }),

    /** The redeem code of a coupon that has just been published and collected. */
    async showCoupon(fields = {}, holder = member) {
      const couponId = await publishCoupon(server, shop, fields);
      return till.freshCode(await server.call(holder, 'collectCoupon', { couponId }), holder);
    },

    copyOf: ({ instanceId }) => server.read(db.couponInstances.doc(instanceId)),
    walletCard: ({ id } = member) => server.read(db.memberships.doc(seatId(channelId, id))),
    roleOf: ({ id }) => server.read(db.staffRoles.doc(seatId(channelId, id))),
    inbox: (user = member) => server.inboxOf(user),
    progresses: async () => (await ofChannel(db.stampProgress)).sort((a, b) => a.round - b.round),
    log: async (kind) =>
      (await ofChannel(db.activity.where('kind', '==', kind))).sort((a, b) => a.at - b.at),
    totals: async (day) =>
      sumTotals(
        (await ofChannel(db.dayTotals))
          .filter((shard) => !day || shard.day === day)
          .map(({ totals }) => totals),
      ),
  };
  return till;
}
