import { DAY, HOUR } from '@pipfold/domain/time';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { draftPip, publishPip } from '../../test/campaigns';
import { CHANNEL_FORM, createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';
import { IMAGES_PER_CHANNEL } from './uploadImage';

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const plain = (background, width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 4, background } });

const send = (bytes, user = shop.owner) =>
  server.call(user, 'media.upload', {
    channelId: shop.channelId,
    base64: bytes.toString('base64'),
  });
const upload = async (colour) => (await send(await plain(colour).png().toBuffer())).url;
const setLogo = (logoUrl) =>
  server.call(shop.owner, 'channels.update', {
    ...CHANNEL_FORM,
    channelId: shop.channelId,
    logoUrl,
  });

const storedUrls = async () => (await readAll(server.db.media)).map(({ url }) => url).sort();
const storedImage = async () => sharp((await readAll(server.db.media))[0].bytes).metadata();

describe('an upload', () => {
  it('is turned upright, made smaller and stripped of its metadata', async () => {
    const photo = plain('red', 2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    await send(await photo.jpeg().toBuffer());

    const image = await storedImage();
    expect(image).toMatchObject({ format: 'webp', width: 640, height: 1280 });
    expect(image.exif).toBeUndefined();
  });

  it('keeps a small logo’s size and transparency', async () => {
    await upload('#ff000080');
    expect(await storedImage()).toMatchObject({ width: 40, hasAlpha: true });
  });

  it('fits in 300 kB even when it is pure noise', async () => {
    const noise = sharp(randomBytes(1100 * 1100 * 3), {
      raw: { width: 1100, height: 1100, channels: 3 },
    });
    await send(await noise.png().toBuffer());
    expect((await storedImage()).size).toBeLessThanOrEqual(300_000);
  });

  it('is stored once when it is sent twice', async () => {
    const url = await upload('red');
    expect(await upload('red')).toBe(url);
    expect(await storedUrls()).toEqual([url]);
  });

  it.each([
    ['nothing', 'imageUnreadable', () => Buffer.alloc(0)],
    ['a web page', 'imageUnreadable', () => Buffer.from('<script>alert(1)</script>')],
    [
      'an SVG',
      'imageUnreadable',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'half a JPEG',
      'imageUnreadable',
      async () => (await plain('red', 900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
    [
      'a small file of 36 million pixels',
      'imageUnreadable',
      () => plain('red', 6000, 6000).png().toBuffer(),
    ],
    ['more than 5 MB', 'imageTooLarge', () => Buffer.alloc(5 * 2 ** 20 + 3)],
  ])('of %s is refused', async (_, code, bytes) => {
    await expectRefusal(send(await bytes()), code);
    expect(await storedUrls()).toEqual([]);
  });

  it('is refused to staff and to another channel’s owner', async () => {
    const bytes = await plain('red').png().toBuffer();
    for (const user of [await server.addStaff(shop.channel), (await server.addChannel()).owner]) {
      await expectRefusal(send(bytes, user), 'notAllowed');
    }
  });

  it('has to wait after 60 in an hour', async () => {
    for (let count = 0; count < 60; count++) await upload('red');
    await expectRefusal(upload('red'), 'tooManyRequests');
    server.advance(HOUR);
    await expect(upload('red')).resolves.toBeDefined();
  });
});

describe('an image', () => {
  it('from another host cannot be a logo or a pip’s picture', async () => {
    const imageUrl = 'https://tracker.example.test/pixel.png';
    await expectRefusal(setLogo(imageUrl), 'imageUnreadable');
    await expectRefusal(publishPip(server, shop, { imageUrl }), 'imageUnreadable');
  });

  it('is swept away after two days unless a logo, a draft or a pip shows it', async () => {
    const [logo, drafted, published] = [
      await upload('red'),
      await upload('green'),
      await upload('blue'),
    ];
    await upload('black');
    await setLogo(logo);
    await server.call(shop.owner, 'campaigns.saveDraft', {
      channelId: shop.channelId,
      campaignId: randomUUID(),
      kind: 'pip',
      draft: draftPip(server, { imageUrl: drafted }),
    });
    await publishPip(server, shop, { imageUrl: published });

    server.advance(2 * DAY - 1);
    await server.sweep();
    expect(await storedUrls()).toHaveLength(4);

    server.advance(1);
    await server.sweep();
    expect(await storedUrls()).toEqual([logo, drafted, published].sort());

    await setLogo(null);
    server.advance(30 * DAY);
    await server.sweep();
    expect(await storedUrls()).toEqual([drafted, published].sort());
  });

  it('is removed on request only by its owner, and only when nothing shows it', async () => {
    const url = await upload('red');
    const remove = (user) => server.call(user, 'media.remove', { url });
    await expectRefusal(remove((await server.addChannel()).owner), 'notAllowed');

    await setLogo(url);
    await remove(shop.owner);
    expect(await storedUrls()).toEqual([url]);

    await setLogo(null);
    await remove(shop.owner);
    expect(await storedUrls()).toEqual([]);
  });
});

it('refuses an upload once the channel has all the images that it may keep', async () => {
  await server.addCopies('media', IMAGES_PER_CHANNEL, { channelId: shop.channelId });
  await expectRefusal(upload('red'), 'limitReached');
});
