import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { randomId } from '../src/core/random';
import { DELETED_WITH } from '../src/erasure/retention';
import { ACCESS, PEOPLE, WORLD } from './rulesTable';

const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

let environment;
const clients = new Map();

function as(person, provider = 'custom') {
  const key = `${person} ${provider}`;
  if (!clients.has(key)) {
    const context =
      person === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(person, { firebase: { sign_in_provider: provider } });
    clients.set(key, context.firestore());
  }
  return clients.get(key);
}

const store = (documents) =>
  environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
  });

const SERVER = { source: 'server' };

const list = (db, name, fields) =>
  Object.entries(fields)
    .reduce(
      (query, [field, value]) => query.where(field, Array.isArray(value) ? 'in' : '==', value),
      db.collection(name),
    )
    .get(SERVER);

/** Those for whom `attempt` succeeds. */
async function whoMay(attempt) {
  const results = await Promise.allSettled(PEOPLE.map((person) => attempt(as(person))));
  for (const { reason } of results) if (reason) expect(reason.code).toBe('permission-denied');
  return PEOPLE.filter((_, index) => results[index].status === 'fulfilled');
}

const whoMayGet = (path) => whoMay((db) => db.doc(path).get(SERVER));

beforeAll(async () => {
  setLogLevel('silent');
  const projectId = `demo-${randomId().toLowerCase()}`;
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const samples = Object.entries(ACCESS).map(([name, { id, data }]) => [`${name}/${id}`, data]);
  await store({ ...WORLD, ...Object.fromEntries(samples) });
});

afterAll(() => environment.cleanup());

it('has a row for every collection that the server or the rules know', () => {
  const inRules = [...rules.matchAll(/^ {4}match \/(\w+)\//gm)].map(([, name]) => name);
  expect(new Set(Object.keys(ACCESS))).toEqual(new Set([...Object.keys(DELETED_WITH), ...inRules]));
});

describe.each(Object.entries(ACCESS))('%s', (name, { id, data, by = {}, change, ...may }) => {
  const path = `${name}/${id}`;

  it('lets only the listed people get, list, create, update and delete', async () => {
    expect({
      get: await whoMayGet(path),
      list: await whoMay((db) => list(db, name, by)),
      create: await whoMay((db) => db.doc(`${path}2`).set(data)),
      update: await whoMay((db) => db.doc(path).update(change ?? { note: 'changed' })),
      delete: await whoMay((db) => db.doc(path).delete()),
    }).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...may });
  });

  it('cannot be listed whole, unless it is the public list of channels', async () => {
    expect(await whoMay((db) => list(db, name, {}))).toEqual(name === 'channels' ? may.list : []);
  });

  it('is closed to the same people signed in by another provider', async () => {
    await assertFails(as('member', 'password').doc(path).get(SERVER));
    await assertFails(as('owner', 'anonymous').doc(path).get(SERVER));
  });
});

describe('what a person writes in their own documents', () => {
  it.each([
    { email: 'other@example.test' },
    { displayName: 'Someone else' },
    { memberCode: 'chosen' },
    { pushes: null },
    { timeZone: 'Nowhere' },
    { role: 'owner' },
    { notifyEnabled: 'yes' },
    { mutedChannelIds: 'cafe' },
    { mutedChannelIds: [{ nested: true }] },
    { pinnedChannelIds: ['x'.repeat(65)] },
    { pinnedChannelIds: Array.from({ length: 501 }, () => 'x') },
  ])('cannot be %o', async (change) => {
    await assertFails(as('member').doc('users/member').update(change));
  });

  it('can only mark an Inbox item read', async () => {
    const item = as('member').doc('notifications/member_secret');
    await assertFails(item.update({ readAt: 1, refId: 'another' }));
    await assertFails(item.update({ readAt: 'now' }));
  });

  it.each([
    ['staffRoles/cafe_stranger', { channelId: 'cafe', userId: 'stranger', role: 'owner' }],
    ['memberships/cafe_stranger', { channelId: 'cafe', userId: 'stranger', status: 'active' }],
    ['notifications/stranger_secret', { userId: 'stranger', readAt: 1 }],
    ['grants/stranger_secret', { userId: 'stranger' }],
    ['users/stranger', ACCESS.users.data],
  ])('cannot be a new %s', async (path, data) => {
    await assertFails(as('stranger').doc(path).set(data));
  });
});

describe.each(['pips', 'coupons', 'stampCards'])('who reads %s', (name) => {
  async function readersOf(id, fields) {
    await store({ [`${name}/${id}`]: { channelId: 'cafe', status: 'live', ...fields } });
    return whoMayGet(`${name}/${id}`);
  }

  it('public ones: everyone who is signed in', async () => {
    expect(await readersOf('open', { visibility: 'public' })).toEqual(PEOPLE.slice(1));
  });

  it('filtered ones: only those with a grant, even if others know the id', async () => {
    expect(await readersOf('secret', { visibility: 'granted' })).toEqual(['member', 'owner']);
    expect(await readersOf('forOthers', { visibility: 'granted' })).toEqual(['owner']);
    await assertFails(
      list(as('member'), name, { channelId: 'cafe', status: 'live', visibility: 'granted' }),
    );
  });

  it('scheduled ones: only the owner', async () => {
    expect(await readersOf('soon', { visibility: 'public', status: 'scheduled' })).toEqual([
      'owner',
    ]);
  });

  it('those for all members: not someone who has left', async () => {
    const open = { channelId: 'cafe', status: 'live', visibility: ['public', 'members'] };
    await assertSucceeds(list(as('member'), name, open));
    await assertFails(list(as('leaver'), name, open));
  });
});

it('shuts out former staff', async () => {
  await assertFails(as('former').doc('members/cafe_member').get(SERVER));
});

it.each(['dayTotals', 'monthTotals'])('keeps sealed %s even from the owner', async (name) => {
  await store({ [`${name}/sealed`]: { channelId: 'cafe', book: 'sealed' } });
  expect(await whoMayGet(`${name}/sealed`)).toEqual([]);
  await assertFails(list(as('owner'), name, { channelId: 'cafe' }));
});
