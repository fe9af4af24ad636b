import { meets } from '@pipfold/domain/audiences/criteria';
import { TIERS } from '@pipfold/domain/members/model';
import { addDays, DAY, dayOf, HOUR } from '@pipfold/domain/time';
import { pick, range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { listPages, writeMembers } from '../../test/members';
import { createTestServer, START } from '../../test/testServer';
import { criteriaFor } from './query';
import { recipientsOf } from './recipients';

const TAGS = ['vip', 'student', 'local', 'oat milk'];
const DAYS = [1, 7, 14, 30, 60];
// A week after New York's clocks went forward, so that spans and days cross the change.
const NOW = START + 11 * DAY;

// Times fall on a filter's edge or a millisecond beside it: whole days ago, and shop midnights.
const instant = fc
  .tuple(fc.constantFrom(...DAYS, 90), fc.constantFrom(0, 12, 13), fc.constantFrom(-1, 0, 1))
  .map(([days, hours, nudge]) => NOW - days * DAY - hours * HOUR + nudge);

const member = fc
  .record({
    tags: fc.subarray(TAGS),
    tier: fc.constantFrom(...TIERS),
    status: fc.constantFrom('active', 'active', 'active', 'left'),
    times: fc.tuple(instant, instant),
    visited: fc.constantFrom(true, true, false),
  })
  .map(({ times, visited, ...fields }) => ({
    ...fields,
    joinedAt: Math.min(...times),
    lastVisitAt: visited ? Math.max(...times) : null,
  }));

const FILTERS = {
  tags: fc.subarray(TAGS, { minLength: 1 }),
  tiers: fc.subarray([...TIERS], { minLength: 1 }),
  joinedAfter: fc.constantFrom(...DAYS).map((days) => addDays('2027-03-21', -days)),
  inactiveDays: fc.constantFrom(...DAYS.slice(0, -1)),
  visitedWithinDays: fc.constantFrom(...DAYS.slice(1)),
};

const KINDS = Object.keys(FILTERS);
const COMBINATIONS = range(2 ** KINDS.length)
  .map((bits) => KINDS.filter((_, index) => bits & (1 << index)))
  .map((kinds) => [kinds.join(' + ') || 'all members', kinds]);

/** The rules as an owner would say them, sharing no code with the product. */
function belongs({ status, tags, tier, joinedAt, lastVisitAt }, filter) {
  const daysSince = (time) => (NOW - time) / DAY;
  const checks = {
    tags: (wanted) => tags.some((tag) => wanted.includes(tag)),
    tiers: (wanted) => wanted.includes(tier),
    joinedAfter: (day) => dayOf(joinedAt, 'America/New_York') >= day,
    inactiveDays: (days) => daysSince(lastVisitAt ?? joinedAt) >= days,
    visitedWithinDays: (days) => lastVisitAt !== null && daysSince(lastVisitAt) < days,
  };
  return (
    status === 'active' && Object.entries(filter).every(([kind, value]) => checks[kind](value))
  );
}

const idsOf = (members) => members.map((each) => each.userId).sort();

const server = createTestServer();
let shop;
let members;

beforeAll(async () => {
  server.clock.time = NOW;
  shop = await server.addChannel();
  const sample = fc.sample(member, { seed: 5, numRuns: 150 });
  members = await writeMembers(server, shop.channelId, sample);
  await writeMembers(server, 'anotherShop', sample.slice(0, 20));
});

it.each(COMBINATIONS)('count, list, search, predicate and send agree on %s', async (_, kinds) => {
  const { owner, channel, channelId } = shop;
  const context = await server.context();
  const listed = async (input) =>
    idsOf((await listPages(server, shop, input)).flatMap((page) => page.members));

  await fc.assert(
    fc.asyncProperty(fc.record(pick(FILTERS, kinds), { noNullPrototype: true }), async (filter) => {
      const audience = kinds.length > 0 ? filter : 'all';
      const expected = idsOf(members.filter((each) => belongs(each, filter)));
      const criteria = criteriaFor(context, channel, audience);

      const [size, list, search, recipients] = await Promise.all([
        server.call(owner, 'resolveAudience', { channelId, audience }),
        listed({ audience }),
        listed({ audience, search: 'robin' }),
        recipientsOf(context, channel, audience).then(
          (ids) => ids.sort(),
          (error) => error.code,
        ),
      ]);

      expect(idsOf(members.filter((each) => meets(each, criteria)))).toEqual(expected);
      expect(size.count).toBe(expected.length);
      expect(list).toEqual(expected);
      expect(search).toEqual(expected);
      expect(recipients).toEqual(expected.length > 0 ? expected : 'audienceEmpty');
    }),
    { seed: 8, numRuns: 3, endOnFailure: true },
  );
});
