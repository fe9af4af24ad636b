import { MEMBER_LIMITS } from '@pipfold/domain/members/model';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { listPages, writeMembers } from '../../test/members';
import { createTestServer, expectRefusal, START } from '../../test/testServer';

const server = createTestServer();
let shop;

beforeEach(async () => {
  shop = await server.addChannel();
});

const given = (members) => writeMembers(server, shop.channelId, members);
const list = (user, input) =>
  server.call(user, 'members.list', { channelId: shop.channelId, audience: 'all', ...input });
const namesFor = async (input) =>
  (await list(shop.owner, input)).members.map((member) => member.displayName);

it('lists the newest member first, for staff too, and for nobody else', async () => {
  await given([{ displayName: 'Early', joinedAt: START - 1 }, { displayName: 'Late' }]);

  expect(await list(await server.addStaff(shop.channel))).toMatchObject({
    count: 2,
    members: [{ displayName: 'Late' }, { displayName: 'Early' }],
  });
  await expectRefusal(list((await server.addChannel()).owner), 'notAllowed');
});

it('searches by any word or by number, within the filters and among active members', async () => {
  await given([
    { displayName: 'Zoë Müller', tier: 'gold' },
    { displayName: 'Zoe Park' },
    { displayName: 'Zoe Gone', status: 'left' },
    { displayName: '陳大文', memberNo: '482913' },
  ]);

  expect(await namesFor({ search: ' ZOE ' })).toEqual(['Zoe Park', 'Zoë Müller']);
  expect(await namesFor({ search: 'zoe', audience: { tiers: ['gold'] } })).toEqual(['Zoë Müller']);
  expect(await namesFor({ search: 'zoe p' })).toEqual(['Zoe Park']);
  expect(await namesFor({ search: '大文' })).toEqual(['陳大文']);
  expect(await namesFor({ search: 'No. 482 913' })).toEqual(['陳大文']);
  expect(await namesFor({ search: '/*' })).toEqual([]);
});

it('refuses a cursor that belongs to another filter', async () => {
  const after = { values: [1, 2], id: 'someone' };

  await expectRefusal(list(shop.owner, { after }), 'invalidInput');
});

it('pages through members who joined at the same instant, and counts them once', async () => {
  await given(range(130).map(() => ({})));
  const pages = await listPages(server, shop);

  expect(pages.map(({ members, count }) => [members.length, count])).toEqual([
    [60, 130],
    [60, null],
    [10, null],
  ]);
  expect(new Set(pages.flatMap((page) => page.members.map((member) => member.id))).size).toBe(130);
});

it('pauses a search that finds too little, and goes on from there when asked', async () => {
  const namesakes = range(MEMBER_LIMITS.scanned).map(() => ({}));
  await given([...namesakes, { tags: ['rare'], joinedAt: START - 1 }]);
  const pages = await listPages(server, shop, { search: 'robin', audience: { tags: ['rare'] } });

  expect(pages.map((page) => page.members.length)).toEqual([0, 1]);
});
