import { PIP_LIMITS } from '@pipfold/domain/pips/model';
import { DAY } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { onCampaign, publishPip } from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const publishPublic = (fields) => publishPip(server, shop, { isPublic: true, ...fields });
const offers = async () => (await server.read(server.db.channels.doc(shop.channelId))).offers;

describe('what the map knows of a channel’s pips', () => {
  it('is the public ones while they are live, even where two start together', async () => {
    const tomorrow = { startDay: '2027-03-11', endDay: '2027-03-11' };
    const ids = [await publishPublic(tomorrow), await publishPublic(tomorrow)];
    await publishPip(server, shop);
    expect(await offers()).toEqual([]);

    server.advance(DAY);
    await server.sweep();
    expect((await offers()).map(({ pipId }) => pipId).sort()).toEqual(ids.sort());

    server.advance(DAY);
    await server.sweep();
    expect(await offers()).toEqual([]);
  });

  it('follows an extension and an early end', async () => {
    const pipId = await publishPublic({ title: 'Open mic', category: 'other' });
    await onCampaign(server, shop, 'campaigns.extend', pipId, { endDay: '2027-03-31' });
    const expireAt = Date.parse('2027-04-01T04:00:00Z');
    expect(await offers()).toEqual([{ pipId, title: 'Open mic', category: 'other', expireAt }]);

    await onCampaign(server, shop, 'campaigns.end', pipId);
    expect(await offers()).toEqual([]);
  });

  it('is whole, because a public pip past the limit is refused until another ends', async () => {
    let last;
    for (let count = 0; count < PIP_LIMITS.publicAtOnce; count++) last = await publishPublic();
    await expectRefusal(publishPublic(), 'tooManyPublicPips');

    await onCampaign(server, shop, 'campaigns.end', last);
    await publishPublic();
    expect(await offers()).toHaveLength(PIP_LIMITS.publicAtOnce);
  });
});
