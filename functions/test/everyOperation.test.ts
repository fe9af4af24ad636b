import { operations } from '@pipfold/domain/operations';
import { isRefusal } from '@pipfold/domain/refusals';
import { isPlainObject, omitBy } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { everything, mentioning, openBusyShop, serverWith } from './busyShop';
import { exampleCalls } from './exampleCalls';

const OVERSIZED = ['x'.repeat(8_000_000), Array.from({ length: 20_000 }, (_, n) => `x${n}`)];
const MALFORMED = [
  undefined,
  null,
  '',
  'a/b',
  '__name__',
  'constructor',
  '\ud800',
  '2027-02-30',
  -1,
  1.5,
  1e300,
  true,
  [],
  {},
];

/** Copies of `input`, each with one value at some depth replaced by `junk`. */
function spoil(input, junk) {
  if (!isPlainObject(input) && !Array.isArray(input)) return [];
  return Object.keys(input).flatMap((key) =>
    [junk, ...spoil(input[key], junk)].map((value) =>
      Object.assign(structuredClone(input), { [key]: value }),
    ),
  );
}

/** The answer or the refusal. Any other error fails the test. */
const outcomeOf = (call) =>
  call.catch((error) => (isRefusal(error) ? error : Promise.reject(error)));

// Counting attempts is not a change, and neither is a redeem code that replaces the last one.
const lasting = async (server) =>
  omitBy(await everything(server), (_, path) => /^(rateLimits|redeemTokens)\//.test(path));

const isForChannel = (name) => ['team', 'owner'].includes(operations[name].access);

let shop, documents, examples;
const freshCopy = () => serverWith(documents, shop.server.clock.time);

beforeAll(async () => {
  shop = await openBusyShop();
  await shop.server.call(null, 'requestCode', { email: shop.member.email });
  examples = exampleCalls(shop, shop.server.mails[0].text.match(/\d{6}/)[0]);
  documents = await everything(shop.server);
});

describe.each(Object.entries(operations))('%s', (name, { access, input: schema }) => {
  it('refuses the wrong people and oversized or malformed input, and changes nothing', async () => {
    const { caller, input } = examples[name];
    const { server, stranger, member, rival, cashier } = shop;
    const outsiders = [
      ...(access === 'anyone' ? [] : [null]),
      ...(isForChannel(name) ? [stranger, member, rival.owner] : []),
      ...(access === 'owner' ? [cashier] : []),
    ];
    for (const outsider of outsiders) {
      const code = outsider ? 'notAllowed' : 'signInRequired';
      await expect(server.call(outsider, name, input)).rejects.toMatchObject({ code });
    }

    const unparsable = MALFORMED.flatMap((junk) => spoil(input, junk)).filter(
      (bad) => !schema.safeParse(bad).success,
    );
    for (const bad of [...OVERSIZED.flatMap((junk) => spoil(input, junk)), ...unparsable]) {
      await expect(server.call(caller, name, bad)).rejects.toSatisfy(isRefusal);
    }
    expect(await everything(server)).toEqual(documents);
  });

  it('repeats nothing when its reply was lost, and never fails on odd input that its schema allows', async () => {
    const { caller, input } = examples[name];
    const server = await freshCopy();
    const call = () => server.call(caller, name, input, { requestId: 'request' });

    await call();
    const once = [await lasting(server), server.pushes.length, server.mails.length];
    await outcomeOf(call());
    expect([await lasting(server), server.pushes.length, server.mails.length]).toEqual(once);

    for (const odd of MALFORMED.flatMap((junk) => spoil(input, junk))) {
      await outcomeOf(server.call(caller, name, odd));
    }
  });
});

it.each(Object.keys(operations).filter(isForChannel))(
  "%s does nothing with another channel's ids",
  async (name) => {
    const { rival, channelId } = shop;
    const server = await freshCopy();
    const input = { ...examples[name].input, channelId: rival.channelId };

    const outcome = await outcomeOf(server.call(rival.owner, name, input));
    await server.runJobs();
    expect(JSON.stringify([outcome])).not.toMatch(/Marisol|oat milk|cardamom/);
    expect(mentioning(await everything(server), channelId)).toEqual(
      mentioning(documents, channelId),
    );
  },
);
