import { STAFF_LIMITS } from '@pipfold/domain/staff/model';
import { HOUR } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRefusal } from '../../test/testServer';
import { openTill, outcomesOf } from '../../test/till';

let till, server, owner, cashier;
beforeEach(async () => {
  till = await openTill();
  ({ server, owner, cashier } = till);
});

const invite = () => till.asOwner('staff.invite');
const accept = (user, { token }, requestId) =>
  server.call(user, 'staff.accept', { token }, { requestId });
const remove = ({ id }) => till.asOwner('staff.remove', { userId: id });
const offer = (user) => till.asOwner('staff.offerOwnership', { userId: user?.id ?? null });
const answer = (yes, options) => till.act('staff.answerOffer', { accept: yes }, options);

describe('a staff invite', () => {
  it('lets its holder work the till, and survives a retry', async () => {
    const [link, newcomer] = await Promise.all([invite(), server.addUser()]);
    expect(await till.asOwner('staff.listInvites')).toEqual([link]);
    await accept(newcomer, link, 'tap');

    expect(await accept(newcomer, link, 'tap')).toEqual({ channelId: till.channelId });
    expect(await till.asOwner('staff.listInvites')).toEqual([]);
    await till.act('counter.checkIn', { userId: till.member.id }, { by: newcomer });
  });

  it('admits one person when five accept it together', async () => {
    const link = await invite();
    const people = await Promise.all(range(5).map(() => server.addUser()));
    expect(await outcomesOf(people.map((person) => accept(person, link)))).toEqual({
      done: 1,
      inviteExpired: 4,
    });
  });

  it('lasts 48 hours', async () => {
    const [first, second] = [await invite(), await invite()];
    server.advance(48 * HOUR - 1);
    await accept(till.member, first);
    server.advance(1);
    await expectRefusal(accept(await server.addUser(), second), 'inviteExpired');
    expect(await till.asOwner('staff.listInvites')).toEqual([]);
  });

  it('can be revoked, by its own shop only', async () => {
    const link = await invite();
    await expectRefusal(
      (await openTill({ server })).asOwner('staff.revokeInvite', link),
      'notFound',
    );
    await till.asOwner('staff.revokeInvite', link);
    await expectRefusal(accept(till.member, link), 'inviteExpired');
  });

  it('neither demotes an owner who opens it nor is used up by them', async () => {
    const link = await invite();
    await expectRefusal(accept(owner, link), 'alreadyOnTeam');
    await accept(till.member, link);
    expect(await till.roleOf(owner)).toMatchObject({ role: 'owner' });
  });

  it('is refused to someone who is on as many teams as Profile lists', async () => {
    const role = { userId: till.member.id, role: 'staff' };
    await server.addCopies('staffRoles', STAFF_LIMITS.teams, role);
    await expectRefusal(accept(till.member, await invite()), 'tooManyTeams');
  });

  it('is limited in number, not counting expired ones', async () => {
    await Promise.all(range(STAFF_LIMITS.openInvites).map(invite));
    await expectRefusal(invite(), 'limitReached');
    server.advance(48 * HOUR);
    expect([await invite()]).toEqual(await till.asOwner('staff.listInvites'));
  });
});

describe('staff', () => {
  it('cannot manage the team', async () => {
    const names = ['invite', 'listInvites', 'revokeInvite', 'remove', 'offerOwnership'];
    const tries = names.map((name) =>
      till.act(`staff.${name}`, { userId: cashier.id, token: 'any' }),
    );
    expect(await outcomesOf(tries)).toEqual({ notAllowed: names.length });
  });

  it('are refused on their next call once removed, even mid-redemption', async () => {
    const code = await till.showCoupon();
    await till.scanCoupon(code);
    await remove(cashier);
    await expectRefusal(till.redeem(code), 'notAllowed');
  });

  it('can leave, and keep their past work if invited back', async () => {
    const { cashierId } = await till.roleOf(cashier);
    await till.act('staff.leave');
    await expectRefusal(till.checkIn(), 'notAllowed');

    await accept(cashier, await invite());
    expect(await till.roleOf(cashier)).toMatchObject({ role: 'staff', cashierId });
  });

  it('always have an owner', async () => {
    await expectRefusal(remove(owner), 'ownsChannels');
    await expectRefusal(till.asOwner('staff.leave'), 'ownsChannels');
  });
});

describe('transferring a channel', () => {
  it('changes nothing until the staff member accepts, then swaps the two', async () => {
    await offer(cashier);
    await offer(cashier);
    expect(server.pushes).toMatchObject([
      { userId: cashier.id, ref: { kind: 'ownershipOffered' } },
    ]);
    expect(await till.roleOf(cashier)).toMatchObject({ role: 'staff', ownershipOffered: true });

    await answer(true, { requestId: 'tap' });
    await answer(true, { requestId: 'tap' });
    expect(await server.read(server.db.channels.doc(till.channelId))).toMatchObject({
      ownerId: cashier.id,
    });
    expect(await till.roleOf(cashier)).toMatchObject({ role: 'owner', ownershipOffered: false });
    expect(await till.roleOf(owner)).toMatchObject({ role: 'staff' });
    await expectRefusal(invite(), 'notAllowed');
  });

  it('is offered to staff only', async () => {
    await expectRefusal(offer(till.member), 'notOnTeam');
    await expectRefusal(offer(owner), 'notOnTeam');
    await expectRefusal(answer(true), 'transferNotOffered');
  });

  it.each([
    ['declined', () => answer(false)],
    ['taken back', () => offer(null)],
    ['made to someone else', async () => offer(await server.addStaff(till.channel))],
    [
      'ended by removal',
      () =>
        remove(cashier)
          .then(invite)
          .then((link) => accept(cashier, link)),
    ],
  ])('cannot be accepted once the offer was %s', async (_, end) => {
    await offer(cashier);
    await end();
    await expectRefusal(answer(true), 'transferNotOffered');
    expect(await till.roleOf(owner)).toMatchObject({ role: 'owner' });
  });

  it('voids the invites that the last owner made', async () => {
    const link = await invite();
    await offer(cashier);
    await answer(true);
    await till.act('staff.remove', { userId: owner.id });
    await expectRefusal(accept(owner, link), 'inviteExpired');
  });
});
