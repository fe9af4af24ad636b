import { isRefusal } from '@pipfold/domain/refusals';
import { addDays, dayOf } from '@pipfold/domain/time';
import { maxBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { publishPip } from './campaigns';
import { publishCoupon } from './coupons';
import { isOnCard } from './recount';
import { createTestServer } from './testServer';
import { openTill } from './till';

const STAMPS_REQUIRED = [2, 4];

const nth = (items, index) => items[index % items.length];

/**
 * A shop where moves are played through the real operations. Its diary notes each one that the
 * server accepted, in the test's own terms, for `recount` to count.
 */
export async function openHistory({ timeZone, start }) {
  const server = createTestServer();
  server.setTime(start);
  const till = await openTill({ server, timeZone });
  const { channelId, owner } = till;
  const open = { isPublic: true, endDay: addDays(dayOf(server.clock.time, timeZone), 360) };

  const people = [till.member, await server.addUser(), await server.addUser()];
  const coupons = await Promise.all(
    ['Bun', 'Tea'].map((title) =>
      publishCoupon(server, till, { ...open, title, perMemberLimit: 5 }),
    ),
  );
  const cards = await Promise.all(
    STAMPS_REQUIRED.map(async (size) => ({
      id: await till.addCard({ stampsRequired: size }),
      size,
    })),
  );

  const diary = [];
  const note = (kind, facts) => diary.push({ kind, at: server.clock.time, ...facts });
  const standing = (kind) => diary.filter((fact) => fact.kind === kind && !fact.undone);
  const isMember = (person) =>
    diary.findLast((fact) => fact.person === person && ['join', 'leave'].includes(fact.kind))
      ?.kind === 'join';
  note('join', { person: till.member });

  function stampsOnLatest(person, card) {
    const stamps = diary.filter(
      (fact) => isOnCard(fact) && fact.person === person && fact.card === card,
    );
    const latest = maxBy(stamps, ({ run }) => run.at)?.run;
    return stamps.filter(({ run }) => run === latest);
  }

  /** With `twice`, the request is sent again as if its answer had been lost. */
  async function send({ twice }, user, name, input) {
    const extra = { requestId: randomUUID() };
    const answer = await server.call(user, name, input, extra);
    if (twice) await server.call(user, name, input, extra).catch(unlessRefused);
    return answer;
  }
  const serve = (move, name, input) => send(move, move.cashier, name, { channelId, ...input });

  const moves = {
    async join(move) {
      await send(move, move.person, 'members.join', { channelId });
      if (!isMember(move.person)) note('join', { person: move.person });
    },
    async leave(move) {
      await send(move, move.person, 'members.leave', { channelId });
      if (isMember(move.person)) note('leave', { person: move.person });
    },
    async deleteAccount({ person }) {
      await server.call(person, 'account.delete');
      await server.runJobs();
      if (isMember(person)) note('leave', { person });
      people[people.indexOf(person)] = await server.addUser();
    },
    async sendPip({ pick }) {
      const couponId = nth(coupons, pick);
      const pipId = await publishPip(server, till, { ...open, couponId });
      note('pip', { pipId, couponId });
      for (const person of people.filter(isMember)) note('reach', { pipId, person });
    },
    async view(move) {
      const { person } = move;
      const { pipId } = nth(standing('pip'), move.pick);
      await send(move, person, 'pips.view', { pipId });
      const seen = standing('view').some((view) => view.pipId === pipId && view.person === person);
      if (!seen) note('view', { pipId, person });
    },
    async share(move) {
      const { pipId } = nth(standing('pip'), move.pick);
      await send(move, move.person, 'links.countShare', { pipId });
      note('share', { pipId });
    },
    async collect(move) {
      const { person, pick } = move;
      const sources = [...standing('pip'), ...coupons.map((couponId) => ({ couponId }))];
      const { couponId, pipId } = nth(sources, pick);
      const { instanceId } = await send(move, person, 'collectCoupon', { couponId, pipId });
      if (!isMember(person)) note('join', { person });
      note('collect', { person, couponId, pipId, instanceId });
    },
    async redeem(move) {
      const copy = nth(standing('collect'), move.pick);
      if (!copy) return;
      const { person, couponId } = copy;
      const { entryId } = await serve(move, 'redeem', await till.freshCode(copy, person));
      note('redeem', { person, cashier: move.cashier, entryId, couponId, copy });
    },
    async stamp(move) {
      const { person, cashier } = move;
      const card = nth(cards, move.pick);
      const answer = await serve(move, 'addStamp', { userId: person.id, stampCardId: card.id });
      const stamps = stampsOnLatest(person, card);
      const hasRoom = stamps.length > 0 && stamps.length < card.size;
      const run = hasRoom
        ? stamps[0].run
        : { card, at: server.clock.time, progressId: answer.run.id };
      note('stamp', { person, cashier, entryId: answer.entryId, card, run });
    },
    async reward(move) {
      const stamp = nth(standing('stamp'), move.pick);
      if (!stamp) return;
      await serve(move, 'counter.giveReward', { progressId: stamp.run.progressId });
      stamp.run.rewarded = true;
      note('reward', { person: stamp.person, cashier: move.cashier, card: stamp.card });
    },
    async checkIn(move) {
      await serve(move, 'counter.checkIn', { userId: move.person.id });
      note('checkIn', { person: move.person, cashier: move.cashier });
    },
    async undo(move) {
      const action = nth([...standing('redeem'), ...standing('stamp')], move.pick);
      if (!action) return;
      await send(move, owner, 'counter.undo', { channelId, entryId: action.entryId });
      if (action.kind === 'stamp') {
        const spare = stampsOnLatest(action.person, action.card).at(-1);
        if (spare.run.rewarded) action.keptOnCard = true;
        else spare.run = action.run;
      }
      action.undone = true;
      note('undo', { cashier: owner });
    },
    sweep: server.sweep,
  };
  await moves.sendPip({ pick: 0 });

  /** A move that the server refuses must leave no trace, so it is not noted. */
  async function play({ kind, wait, who, byOwner, ...move }) {
    server.advance(wait);
    const cast = { person: nth(people, who), cashier: byOwner ? owner : till.cashier };
    await moves[kind]({ ...move, ...cast }).catch(unlessRefused);
  }

  return { till, diary, play };
}

function unlessRefused(error) {
  if (!isRefusal(error) || error.code === 'invalidInput') throw error;
}
