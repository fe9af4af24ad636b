import { getAuth } from 'firebase-admin/auth';
import { beforeEach, describe, expect, it } from 'vitest';
import { everything, mentioning, openBusyShop } from '../../test/busyShop';
import { draftPip, publishOnly } from '../../test/campaigns';
import { beforeNextCommit, runLateJobs } from '../../test/races';
import { expectRefusal } from '../../test/testServer';

let shop, server;
beforeEach(async () => {
  shop = await openBusyShop();
  server = shop.server;
});

describe('deleting an account', () => {
  async function deleteAccount(user) {
    await server.call(user, 'account.delete');
    await server.runJobs();
    await runLateJobs(server);
  }

  it('leaves nothing of the person in any collection, nor in Auth', async () => {
    const { id, email, memberCode, pushToken } = shop.member;
    const traces = [
      id,
      email,
      memberCode,
      pushToken,
      'Marisol',
      'marisol',
      '5550100200',
      'oat milk',
      'her latte',
    ];
    const auth = getAuth(server.services.app);
    await auth.createUser({ uid: id });
    expect(Object.keys(mentioning(await everything(server), ...traces)).length).toBeGreaterThan(20);

    await deleteAccount(shop.member);
    expect(mentioning(await everything(server), ...traces)).toEqual({});
    await expect(auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    await expectRefusal(shop.rejoin(), 'signInRequired');
  });

  it('leaves nothing of a join that was under way', async () => {
    const { stranger, channelId } = shop;
    beforeNextCommit(() => server.call(stranger, 'account.delete').then(server.runJobs));
    await server.call(stranger, 'members.join', { channelId });
    await runLateJobs(server);

    expect(mentioning(await everything(server), stranger.id, 'Stan')).toEqual({});
    expect(await shop.asOwner('report', { range: 'today' })).toMatchObject({ members: 1 });
  });

  it('leaves nothing of a cashier either', async () => {
    await deleteAccount(shop.cashier);
    expect(mentioning(await everything(server), shop.cashier.id, 'Sam Staff')).toEqual({});
  });

  it('changes no past figure, and counts as one member leaving today', async () => {
    const figures = async (range) => {
      const { counts, members, periods, coupons, pips, stampCards, busyHours } = await shop.asOwner(
        'report',
        { range },
      );
      return { counts, members, periods, coupons, pips, stampCards, busyHours };
    };
    const past = { from: '2027-03-01', to: '2027-03-10' };
    const before = await figures(past);

    await deleteAccount(shop.member);
    expect(before).toMatchObject({ members: 1, counts: { redemptions: 1, stamps: 2 } });
    expect(await figures(past)).toEqual(before);
    expect(await figures('today')).toMatchObject({ members: 0, counts: { leaves: 1 } });
  });

  it('waits until the channels that it owns are transferred or deleted', async () => {
    await expectRefusal(server.call(shop.owner, 'account.delete'), 'ownsChannels');
    await shop.act('staff.answerOffer', { accept: true });
    await deleteAccount(shop.owner);
    expect(mentioning(await everything(server), shop.owner.id)).toEqual({});
  });
});

describe('deleting a channel', () => {
  it('counts what members would lose', async () => {
    expect(await shop.asOwner('channels.countLosses')).toEqual({
      members: 1,
      coupons: 1,
      stampCards: 0,
      rewards: 1,
    });
  });

  it('asks for its name', async () => {
    await expectRefusal(shop.asOwner('channels.delete', { name: 'Rival Deli' }), 'nameMismatch');
  });

  it('leaves no card in the Wallet of someone who was just joining', async () => {
    const { stranger, channelId } = shop;
    beforeNextCommit(() =>
      shop.asOwner('channels.delete', { name: 'Corner Café' }).then(server.runJobs),
    );
    await server.call(stranger, 'members.join', { channelId });
    await runLateJobs(server);

    const left = Object.values(mentioning(await everything(server), channelId));
    expect(left).toMatchObject([{ userId: shop.member.id, kind: 'closed' }]);
  });

  it('tells each member once and leaves nothing else, even with a send under way', async () => {
    const rivalsBefore = mentioning(await everything(server), shop.rival.channelId);
    await publishOnly(server, shop, 'pip', draftPip(server));
    await shop.asOwner('channels.delete', { name: ' corner CAFE ' });
    await Promise.all([server.runJobs(), server.runJobs()]);
    await runLateJobs(server);

    const after = await everything(server);
    expect(Object.values(mentioning(after, shop.channelId))).toMatchObject([
      { userId: shop.member.id, kind: 'closed', title: 'Corner Café has left Pipfold' },
    ]);
    expect(mentioning(after, shop.rival.channelId)).toEqual(rivalsBefore);
  });
});
