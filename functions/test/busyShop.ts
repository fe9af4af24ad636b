import { DAY } from '@pipfold/domain/time';
import { mapValues, pickBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { automate, GIFT } from './automations';
import { draftPip, publishPip } from './campaigns';
import { collect, publishCoupon } from './coupons';
import { createTestServer } from './testServer';
import { openTill } from './till';

/** Every document in a test server's project, by path. */
export async function everything(server) {
  const { firestore } = await server.context();
  const collections = await Promise.all(
    (await firestore.listCollections()).map((each) => each.get()),
  );
  return Object.fromEntries(
    collections.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()])),
  );
}

/** The documents that mention any of `traces`, in their path or anywhere in their data. */
export const mentioning = (documents, ...traces) =>
  pickBy(documents, (data, path) =>
    traces.some((trace) => JSON.stringify([path, data]).includes(trace)),
  );

/** A new test server that holds `documents`, at `time`. */
export async function serverWith(documents, time) {
  const server = createTestServer();
  const { firestore } = await server.context();
  server.clock.time = time;
  await server.commit(
    (work) => void mapValues(documents, (data, path) => work.set(firestore.doc(path), data)),
  );
  return server;
}

/** A shop in which one member has done everything that a member can, beside a rival's empty shop. */
export async function openBusyShop() {
  const till = await openTill();
  const { server, member, asOwner } = till;
  const asMember = (name, input) => server.call(member, name, input);
  const audience = { tags: ['vip'] };

  await asMember('account.saveProfile', {
    displayName: 'Marisol Quenneville',
    phone: '5550100200',
    birthMonth: 3,
  });
  await asOwner('members.update', { userIds: [member.id], addTags: ['vip'] });
  await asOwner('members.saveNote', { userId: member.id, note: 'Takes oat milk' });
  await asOwner('counter.adjustPoints', {
    userId: member.id,
    direction: 'add',
    points: 5,
    reason: 'Spilt her latte',
  });
  await asOwner('audiences.save', { name: 'Best', filter: audience });

  const couponId = await publishCoupon(server, till, { audience, totalQty: 20, perMemberLimit: 9 });
  const pipId = await publishPip(server, till, { audience, couponId });
  await asMember('pips.view', { pipId });
  await asMember('links.forPip', { pipId });
  const redemption = await till.redeem(
    await till.freshCode({ instanceId: await collect(server, member, couponId, pipId) }),
  );

  const [fullCardId, stampCardId] = [
    await till.addCard({ stampsRequired: 2 }),
    await till.addCard({ audience }),
  ];
  const [, lastStamp] = await till.stampTimes(fullCardId, 2);

  await automate(server, till, 'birthday', { coupon: GIFT });
  await automate(server, till, 'winBack');
  server.advance(DAY);
  await server.sweep();

  const draftId = randomUUID();
  await asOwner('campaigns.saveDraft', {
    campaignId: draftId,
    kind: 'pip',
    draft: draftPip(server),
  });
  await asOwner('staff.offerOwnership', { userId: till.cashier.id });
  await asOwner('links.invite');

  return {
    ...till,
    audience,
    couponId,
    pipId,
    stampCardId,
    draftId,
    scheduledId: await publishPip(server, till, { startDay: '2027-03-12' }),
    audienceId: (await server.db.audiences.get()).docs[0].id,
    entryId: redemption.entryId,
    progressId: lastStamp.run.id,
    staffToken: (await asOwner('staff.invite')).token,
    code: await till.freshCode({ instanceId: await collect(server, member, couponId) }),
    stranger: await server.addUser({ displayName: 'Stan Stranger' }),
    rival: await server.addChannel({ name: 'Rival Deli' }),
  };
}
