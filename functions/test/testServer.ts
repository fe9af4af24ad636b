import { range, sortBy } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { createUser } from '../src/account/createUser';
import { openContext } from '../src/core/context';
import { openDatabase, readAll } from '../src/core/database';
import { randomId } from '../src/core/random';
import { transact } from '../src/core/transact';
import { createServer } from '../src/createServer';
import { enrol, updateMember } from '../src/members/membership';
import { giveRole } from '../src/staff/giveRole';

/** A Wednesday, at noon in New York. */
export const START = Date.parse('2027-03-10T17:00:00Z');

export const CHANNEL_FORM = {
  name: 'Corner Café',
  category: 'food',
  theme: 'amber',
  address: '1 Main Street',
  area: 'Brooklyn, New York, United States',
  lat: 40.65,
  lng: -73.95,
  timeZone: 'America/New_York',
  currency: 'USD',
};

const CONFIG = {
  codeHashKey: 'a key for tests',
  linkOrigin: 'http://127.0.0.1/site',
  mediaOrigin: 'http://127.0.0.1/media',
  imagePrefixes: ['http://127.0.0.1/media/'],
  webAppOrigin: null,
  ios: null,
  android: null,
};

/** The real server on an empty emulator project of its own, with a clock that tests move. */
export function createTestServer(config = {}) {
  const projectId = `demo-${randomId().toLowerCase()}`;
  const app = initializeApp({ projectId, serviceAccountId: 'tests@example.test' }, projectId);
  const db = openDatabase(getFirestore(app));
  const clock = { time: START, now: async () => clock.time };
  const mails = [];
  const pushes = [];
  const services = {
    app,
    clock,
    mailer: { send: async (mail) => void mails.push(mail) },
    push: {
      available: true,
      send: async (userId, title, body, ref, delivery) =>
        void pushes.push({ userId, title, body, ref, ...delivery }),
    },
    config: () => ({ ...CONFIG, ...config }),
  };
  const server = createServer(services);

  const context = () => openContext(services);
  const commit = async (body) => transact(await context(), body);
  const read = async (ref) => (await ref.get()).data();

  /** Calls an operation as `user`, or signed out with null. `extra` may hold requestId and ip. */
  const call = (user, name, input = {}, extra = {}) =>
    server.call({ userId: user?.id ?? null, ...extra }, name, input);

  const addUser = (fields = {}) =>
    commit((work) =>
      createUser(work, {
        email: `${randomId().toLowerCase()}@example.test`,
        displayName: 'Robin Customer',
        pushToken: randomId(),
        timeZone: CHANNEL_FORM.timeZone,
        ...fields,
      }),
    );

  return {
    projectId,
    services,
    db,
    clock,
    mails,
    pushes,
    context,
    commit,
    read,
    call,
    addUser,
    sweep: server.sweep,
    runJob: server.runJob,
    /** Stands in for the trigger, which does not fire in a test's project. */
    runJobs: server.resumeJobs,
    advance: (ms) => void (clock.time += ms),
    setTime: (iso) => void (clock.time = Date.parse(iso)),

    /** A user's Inbox, oldest first. */
    inboxOf: async ({ id }) =>
      sortBy(await readAll(db.notifications.where('userId', '==', id)), ['sentAt']),

    /** Fills a collection with documents that only need to be counted. */
    addCopies: (collection, count, data) =>
      commit((work) => range(count).forEach(() => work.create(db[collection].doc(), data))),

    async addChannel(form = {}) {
      const owner = await addUser({ displayName: 'Olive Owner' });
      const { channelId } = await call(owner, 'channels.create', { ...CHANNEL_FORM, ...form });
      const asOwner = (name, input, extra) => call(owner, name, { channelId, ...input }, extra);
      return { owner, channelId, asOwner, channel: await read(db.channels.doc(channelId)) };
    },

    async addStaff(channel) {
      const user = await addUser({ displayName: 'Sam Staff' });
      await commit((work) => giveRole(work, channel.id, user, 'staff'));
      return user;
    },

    /** A new user who has joined. `member` sets tags, tier, points or lastVisitAt. */
    async addMember(channel, { member: changes, ...fields } = {}) {
      const user = await addUser(fields);
      const member = await commit((work) => enrol(work, channel, user));
      if (changes) await commit((work) => updateMember(work, member, changes));
      return { ...user, memberNo: member.memberNo };
    },
  };
}

export const expectRefusal = (call, code) =>
  expect(call).rejects.toMatchObject({ name: 'Refusal', code });
