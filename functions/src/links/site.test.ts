import express from 'express';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { createTestServer } from '../../test/testServer';
import { serveSite } from './site';

const APPS = {
  webAppOrigin: 'https://app.example.test',
  ios: { appId: 'TEAM.app.pipfold', storeUrl: 'https://apple.example.test/pipfold' },
  android: {
    packageName: 'app.pipfold',
    certFingerprints: ['AB:CD'],
    storeUrl: 'https://play.example.test/pipfold',
  },
};

const server = createTestServer(APPS);
let shop;

beforeAll(async () => {
  shop = await server.addChannel();
});

async function visit(path, { at = server, ...request } = {}) {
  const site = express()
    .use(async (...exchange) => serveSite(await at.context(), ...exchange))
    .listen(0, '127.0.0.1');
  onTestFinished(() => void site.close());
  await once(site, 'listening');

  const response = await fetch(`http://127.0.0.1:${site.address().port}${path}`, request);
  return { status: response.status, headers: response.headers, page: await response.text() };
}

const pathOf = ({ url }) => url.slice(url.indexOf('/l/'));
const invitePath = async ({ owner, channelId } = shop) =>
  pathOf(await server.call(owner, 'links.invite', { channelId }));
const pipPath = async (pipId) => pathOf(await server.call(shop.owner, 'links.forPip', { pipId }));
const linksIn = (page) => [...page.matchAll(/<a href="(.*?)"/g)].map(([, href]) => href);

describe('a landing page', () => {
  it('offers a phone its own store first, then the web app and the app', async () => {
    const path = await invitePath();
    const linksFor = async (agent) =>
      linksIn((await visit(path, { headers: { 'user-agent': agent } })).page);
    const apps = [`https://app.example.test${path}`, `pipfold:/${path}`];

    expect(await linksFor('Mozilla/5.0 (iPhone)')).toEqual([APPS.ios.storeUrl, ...apps]);
    expect(await linksFor('Mozilla/5.0 (Linux; Android 16)')).toEqual([
      APPS.android.storeUrl,
      ...apps,
    ]);
    expect(await linksFor('Mozilla/5.0 (Windows)')).toEqual([
      ...apps,
      APPS.ios.storeUrl,
      APPS.android.storeUrl,
    ]);
  });

  it('previews a public pip until it ends', async () => {
    const campaignId = await publishPip(server, shop, {
      isPublic: true,
      title: 'Warm buns',
      body: 'From eight',
    });
    const path = await pipPath(campaignId);

    const { page } = await visit(path);
    expect(page).toContain('<meta property="og:title" content="Warm buns"');
    expect(page).toContain('<meta property="og:description" content="From eight"');

    await server.call(shop.owner, 'campaigns.end', { channelId: shop.channelId, campaignId });
    expect((await visit(path)).page).toContain('This offer has ended');
  });

  it('names only the channel for a pip that is not public', async () => {
    await server.addMember(shop.channel);
    const pipId = await publishPip(server, shop, { title: 'Secret tasting', body: 'Secret place' });
    const { page } = await visit(await pipPath(pipId));

    expect(page).toContain('A pip from Corner Café');
    expect(page).not.toContain('Secret');
  });

  it('keeps markup in a name as text, and allows nothing but its own style', async () => {
    const name = '"></title><script>alert(1)</script>';
    const { page, headers } = await visit(await invitePath(await server.addChannel({ name })));

    expect(page).not.toContain('<script');
    expect(page).toContain('Join &quot;&gt;&lt;/title&gt;&lt;script&gt;');
    const [, style] = /<style>(.*)<\/style>/s.exec(page);
    const hash = createHash('sha256').update(style).digest('base64');
    expect(headers.get('content-security-policy')).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  });

  it('is gone as soon as its link is revoked', async () => {
    const path = await invitePath();
    expect((await visit(path)).headers.get('cache-control')).toBe('no-store');
    await server.call(shop.owner, 'links.resetInvite', { channelId: shop.channelId });

    const { status, page } = await visit(path);
    expect(status).toBe(404);
    expect(page).toContain('This link no longer works');
    expect(page).not.toContain('Corner Café');
  });

  it.each(['/l/', '/l/__id__', '/l/a%2Fb', '/elsewhere'])('is not found at %s', async (path) => {
    expect((await visit(path)).status).toBe(404);
  });

  it('can only be read', async () => {
    expect((await visit('/')).status).toBe(200);
    expect((await visit('/', { method: 'POST' })).status).toBe(405);
  });
});

describe('the app association files', () => {
  it('give our links to the iOS app', async () => {
    const { page, headers } = await visit('/.well-known/apple-app-site-association');

    expect(headers.get('content-type')).toContain('application/json');
    expect(JSON.parse(page).applinks.details).toEqual([
      { appIDs: ['TEAM.app.pipfold'], components: [{ '/': '/l/*' }] },
    ]);
  });

  it('give our links to the Android app', async () => {
    expect(JSON.parse((await visit('/.well-known/assetlinks.json')).page)).toMatchObject([
      { target: { package_name: 'app.pipfold', sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });

  it('are absent for an app that is not set up', async () => {
    const { status } = await visit('/.well-known/assetlinks.json', { at: createTestServer() });

    expect(status).toBe(404);
  });
});
