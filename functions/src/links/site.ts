import { createHash } from 'node:crypto';
import { readOnly } from '../core/http';
import type { ServerConfig } from '../core/services';
import { landingText } from '../locales/en';
import { associationFiles } from './associations';
import { landingFor, type Landing } from './landing';
import { landingPage } from './landingPage';
import { landingStyle } from './landingStyle';
import { waysIn } from './waysIn';

const LINK_PATH = /^\/l\/(\w+)\/?$/;

const PAGE_HEADERS = {
  // A link can be revoked, and its address is a secret.
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  'X-Content-Type-Options': 'nosniff',
};

/** The page runs no script, and loads nothing but its own style and our own pictures. */
const securityPolicy = ({ imagePrefixes }: ServerConfig, style: string) =>
  [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'`,
    `img-src ${imagePrefixes.filter((prefix) => prefix.startsWith('http')).join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

/** The link host: landing pages, and the files that send its links straight to the app. */
export const serveSite = readOnly(async (context, request, response) => {
  const config = context.services.config();
  const association = associationFiles(config).get(request.path);
  if (association) {
    response.set('Cache-Control', 'public, max-age=3600').json(association);
    return;
  }

  const [, token] = LINK_PATH.exec(request.path) ?? [];
  const linked = token ? await landingFor(context, token) : null;
  const landing: Landing =
    linked ?? (request.path === '/' ? landingText.home : landingText.deadEnd);
  const path = linked ? `/l/${token}` : '/';
  const style = landingStyle(landing.channel?.theme ?? 'berry');
  const ways = waysIn(config, path, request.get('user-agent'));

  response
    .status(landing === landingText.deadEnd ? 404 : 200)
    .set({ ...PAGE_HEADERS, 'Content-Security-Policy': securityPolicy(config, style) })
    .send(landingPage({ ...landing, url: config.linkOrigin + path, ways, style }));
});
