import { memberQr } from '@pipfold/domain/counter/qr';
import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { GIFT } from './automations';
import { draftPip } from './campaigns';
import { draftCoupon } from './coupons';
import { CHANNEL_FORM } from './testServer';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const madeBy = (caller, shared, inputs) =>
  mapValues(inputs, (input) => ({ caller, input: { ...shared, ...input } }));

/** For every operation, a call that succeeds in a busy shop: `{ [name]: { caller, input } }`. */
export function exampleCalls(shop, signInCode) {
  const { server, channelId, member, cashier, stranger, audience, couponId, pipId } = shop;
  const userId = member.id;
  const ofDraft = {
    campaignId: shop.draftId,
    kind: 'pip',
    draft: draftPip(server, { audience, couponId }),
  };
  const range = { from: '2027-03-01', to: '2027-03-10' };
  const everyFilter = {
    ...audience,
    tiers: ['basic'],
    joinedAfter: '2027-01-01',
    visitedWithinDays: 30,
  };

  return {
    ...madeBy(
      null,
      {},
      {
        requestCode: { email: 'new@example.test' },
        verifyCode: { email: member.email, code: signInCode },
        'account.serverTime': {},
        geocodePlace: { query: 'Brooklyn', near: { lat: 40, lng: -74 } },
      },
    ),
    ...madeBy(
      stranger,
      {},
      {
        'places.nearest': { lat: 40.65, lng: -73.95 },
        'places.mapSheet': { zoom: 11, left: 602, top: 769, columns: 2, rows: 2 },
        'places.zonesAndCurrencies': {},
        'channels.create': CHANNEL_FORM,
        'members.join': { channelId },
        'links.resolve': { token: shop.staffToken },
        'staff.accept': { token: shop.staffToken },
        'media.remove': { url: 'http://127.0.0.1/media/gone' },
      },
    ),
    ...madeBy(
      member,
      {},
      {
        'account.saveProfile': { displayName: 'Mari', phone: '', birthMonth: 5 },
        'account.registerDevice': { timeZone: 'Asia/Tokyo', pushToken: 'token' },
        'account.forgetDevice': { pushToken: member.pushToken },
        'account.resetCode': {},
        'account.delete': {},
        'members.leave': { channelId },
        'inbox.markAllRead': {},
        'inbox.markReadAbout': { refId: pipId },
        'pips.view': { pipId },
        'links.forPip': { pipId },
        'links.countShare': { pipId },
        collectCoupon: { couponId, pipId },
        issueRedeemToken: { instanceId: shop.code.instanceId },
      },
    ),
    ...madeBy(
      cashier,
      { channelId },
      {
        'members.list': { audience: everyFilter, search: 'mari', after: null },
        'counter.scan': { code: memberQr(member.memberCode) },
        'counter.findMember': { memberNo: member.memberNo },
        'counter.addMember': { memberCode: stranger.memberCode },
        'counter.checkIn': { userId },
        'counter.giveReward': { progressId: shop.progressId },
        redeem: shop.code,
        addStamp: { userId, stampCardId: shop.stampCardId },
        'staff.leave': {},
        'staff.answerOffer': { accept: true },
      },
    ),
    ...madeBy(
      shop.owner,
      { channelId },
      {
        'channels.update': { ...CHANNEL_FORM, name: 'New name', logoUrl: null },
        'channels.countLosses': {},
        'channels.delete': { name: CHANNEL_FORM.name },
        'media.upload': { base64: ONE_PIXEL },
        'members.update': {
          userIds: [userId],
          addTags: ['new'],
          removeTags: ['vip'],
          tier: 'gold',
        },
        'members.saveNote': { userId, note: 'Likes the window seat' },
        'members.countTags': { tags: ['vip'] },
        'members.renameTag': { from: 'vip', to: 'best' },
        'members.deleteTag': { tag: 'vip' },
        resolveAudience: { audience: everyFilter },
        'audiences.save': { name: 'Lapsed', filter: { inactiveDays: 30 } },
        'audiences.delete': { audienceId: shop.audienceId },
        'links.invite': {},
        'links.resetInvite': {},
        'campaigns.saveDraft': ofDraft,
        'campaigns.review': {
          campaignId: randomUUID(),
          kind: 'coupon',
          draft: draftCoupon(server),
        },
        'campaigns.publish': ofDraft,
        'campaigns.deleteDraft': { campaignId: shop.draftId },
        'campaigns.duplicate': { campaignId: pipId, copyId: randomUUID() },
        'campaigns.unschedule': { campaignId: shop.scheduledId },
        'campaigns.extend': { campaignId: couponId, endDay: '2027-12-31' },
        'campaigns.end': { campaignId: pipId },
        'pips.sendTest': { campaignId: shop.draftId, draft: ofDraft.draft },
        'pips.recipients': { campaignId: pipId },
        'pips.trial': { campaignId: pipId },
        'coupons.stock': { couponId },
        'coupons.withdraw': { couponId },
        'automations.save': {
          kind: 'welcome',
          enabled: true,
          form: { title: 'Hello', body: 'Welcome.', inactiveDays: 30, coupon: GIFT },
        },
        'automations.countLapsed': { inactiveDays: 30 },
        'counter.undo': { entryId: shop.entryId },
        'counter.adjustPoints': { userId, direction: 'add', points: 5, reason: 'Thanks' },
        'counter.saveLoyalty': { loyalty: { pointsPerVisit: 5, silverAt: 10, goldAt: 100 } },
        'staff.invite': {},
        'staff.listInvites': {},
        'staff.revokeInvite': { token: shop.staffToken },
        'staff.remove': { userId: cashier.id },
        'staff.offerOwnership': { userId: cashier.id },
        report: { range },
        'reports.memberMix': {},
        'reports.campaign': { campaignId: pipId },
        'reports.team': { range },
        'reports.exportMembers': { audience, after: null },
        'reports.exportActivity': { range, after: null },
      },
    ),
  };
}
