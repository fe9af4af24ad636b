import { AUTOMATION_KINDS } from '@pipfold/domain/automations/model';
import { BLANK_STAMP_CARD } from '@pipfold/domain/stamps/draft';
import { DAY, HOUR, MINUTE, wallClock } from '@pipfold/domain/time';
import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { automate } from '../../test/automations';
import { publish } from '../../test/campaigns';
import { CHANNEL_FORM, createTestServer, START } from '../../test/testServer';
import { readAll } from '../core/database';
import { sendDuePips } from './dueList';

const PEOPLE = 8;
const STAMPS = 3;
const ABSENCE = 30 * DAY;

const steps = fc.sample(
  fc.noBias(
    fc.record({
      wait: fc.integer({ min: 10 * MINUTE, max: 40 * HOUR }),
      who: fc.nat(PEOPLE - 1),
      act: fc.constantFrom('join', 'join', 'join', 'leave', 'stamp', 'stamp', 'visit', 'newMonth'),
      month: fc.integer({ min: 1, max: 12 }),
      sweeps: fc.constantFrom(0, 1, 1, 1, 2),
    }),
  ),
  { seed: 2027, numRuns: 500 },
);

/** The four rules as an owner would say them, tried on one person at one sweep. */
function owedTo(person, now) {
  const { day, hour } = wallClock(now, CHANNEL_FORM.timeZone);
  const [year, month] = day.split('-').map(Number);
  const thisMonth = year * 12 + month;
  const isDaytime = hour >= 9 && hour < 20;
  const card = Math.floor(person.stamps / STAMPS);
  const { isNew } = person;
  person.isNew = false;
  if (!person.isMember) return [];

  const owed = {
    welcome: isNew,
    birthday: isDaytime && person.birthMonth === month && thisMonth - person.greetedIn >= 12,
    winBack: isDaytime && now - person.lastActiveAt >= ABSENCE && !person.wasMissed,
    oneStampToGo: person.stamps % STAMPS === STAMPS - 1 && person.nudgedCard !== card,
  };
  if (owed.birthday) person.greetedIn = thisMonth;
  if (owed.winBack) person.wasMissed = true;
  if (owed.oneStampToGo) person.nudgedCard = card;
  return AUTOMATION_KINDS.filter((kind) => owed[kind]).map((kind) => `${person.id} ${kind}`);
}

function actsAt(server, { owner, channelId }, stampCardId) {
  async function serve(person, operation) {
    await server.call(owner, operation, { channelId, stampCardId, userId: person.id });
    Object.assign(person, { lastActiveAt: server.clock.time, wasMissed: false });
  }
  return {
    async join(person) {
      await server.call(person, 'members.join', { channelId });
      if (!person.lastActiveAt)
        Object.assign(person, { isNew: true, lastActiveAt: server.clock.time });
      person.isMember = true;
    },
    async leave(person) {
      if (person.isMember) await server.call(person, 'members.leave', { channelId });
      person.isMember = false;
    },
    async stamp(person) {
      if (!person.isMember) return;
      await serve(person, 'addStamp');
      person.stamps += 1;
    },
    async visit(person) {
      const isAnotherDay = server.clock.time - person.lastActiveAt > 2 * DAY;
      if (person.isMember && isAnotherDay) await serve(person, 'counter.checkIn');
    },
    async newMonth(person, birthMonth) {
      await server.call(person, 'account.saveProfile', {
        displayName: person.displayName,
        birthMonth,
      });
      await server.runJobs();
      person.birthMonth = birthMonth;
    },
  };
}

it('sends each pip of a year at the first fitting sweep, through skipped and doubled ones', async () => {
  const server = createTestServer();
  const shop = await server.addChannel();
  const card = { ...BLANK_STAMP_CARD, title: 'Coffee', reward: 'One free', stampsRequired: STAMPS };
  const acts = actsAt(server, shop, await publish(server, shop, 'stampCard', card));
  for (const kind of AUTOMATION_KINDS) await automate(server, shop, kind);

  const users = await Promise.all(
    range(PEOPLE).map((n) => server.addUser({ birthMonth: n || null })),
  );
  const people = users.map((user) => ({ ...user, stamps: 0, greetedIn: 0 }));
  const sent = [];

  async function sweep() {
    const context = await server.context();
    await sendDuePips(context);
    await context.background.settled();
  }

  for (const { wait, who, act, month, sweeps } of steps) {
    server.advance(wait);
    const now = server.clock.time;
    await acts[act](people[who], month);
    await Promise.all(range(sweeps).map(sweep));

    const arrived = await readAll(server.db.notifications.where('sentAt', '==', now));
    const pips = arrived.filter((item) => item.kind === 'pip');
    const owed = sweeps > 0 ? people.flatMap((person) => owedTo(person, now)) : [];
    expect(
      pips.map(({ userId, title }) => `${userId} ${title}`).toSorted(),
      new Date(now).toISOString(),
    ).toEqual(owed.toSorted());
    sent.push(...pips);
  }

  const counts = countBy(sent, (item) => item.title);
  expect(server.clock.time - START).toBeGreaterThan(366 * DAY);
  for (const kind of AUTOMATION_KINDS) expect(counts[kind], kind).toBeGreaterThanOrEqual(5);
  expect(server.pushes.filter(({ ref }) => ref.kind === 'pip')).toHaveLength(sent.length);
});
