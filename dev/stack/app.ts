import { get } from 'node:http';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { execa } from 'execa';
import express from 'express';
import { LOOPBACK, portsAt, urlsAt } from '../addresses';
import { listen } from './listen';
import { fromRoot, stackFolder } from './paths';
import { startService } from './service';

const EXPO = fromRoot('node_modules/.bin/expo');
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads a debugger and announces itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

type MetroOptions = {
  offset: number;
  publicHost: string;
  onCrash: (error: Error) => void;
};

const METRO_CHATTER = /^(Waiting on|Logs for your project|$)/;

/** Has Metro compile the whole web app now, so that the first visit does not wait for it. */
async function warmUp(appUrl: string) {
  const page = await (await fetch(appUrl)).text();
  const [, bundle = ''] = /src="([^"]+\.bundle[^"]*)"/.exec(page) ?? [];
  await (await fetch(new URL(bundle.replace('lazy=true', 'lazy=false'), appUrl))).arrayBuffer();
}

/** Serves the dev entry with hot reloading, to browsers and phones. */
export async function startMetro({ offset, publicHost, onCrash }: MetroOptions) {
  const reach = publicHost === LOOPBACK ? '--localhost' : '--lan';
  const stop = await startService({
    name: 'Expo',
    command: [EXPO, 'start', reach, '--port', String(portsAt(offset).app)],
    cwd: fromRoot('dev'),
    env: {
      ...OFFLINE,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      // Expo listens on "localhost", which has to be the IPv4 address that the rest of the stack uses.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile: path.join(stackFolder(offset), 'expo.log'),
    readyLine: /Waiting on http/,
    onLine: (line) => METRO_CHATTER.test(line) || console.log(line),
    onCrash,
  });
  // Metro prints its own errors.
  warmUp(urlsAt(offset).app).catch(noop);
  return stop;
}

type ExportOptions = {
  /** An Expo project's folder, from the root. */
  project: string;
  folder: string;
  flags: string[];
  env?: Record<string, string>;
};

/** Builds an entry as for a release. Two at once would empty each other's NativeWind cache. */
export async function exportApp({ project, folder, flags, env }: ExportOptions) {
  await execa(EXPO, ['export', '--output-dir', folder, ...flags], {
    cwd: fromRoot(project),
    env: { ...OFFLINE, ...env },
  });
}

const DEV_WEB_EXPORT = fromRoot('dev/dist');

export const exportDevWeb = () =>
  exportApp({ project: 'dev', folder: DEV_WEB_EXPORT, flags: ['--platform', 'web'] });

/** Serves a web export as a static host would. */
export function serveWeb(folder: string, port: number) {
  const site = express()
    .use(express.static(folder))
    .use((_, response) => response.sendFile('index.html', { root: folder }));
  return listen(site, port, LOOPBACK);
}

export const serveDevWeb = (offset: number) => serveWeb(DEV_WEB_EXPORT, portsAt(offset).app);

/** Serves one stack's app from the Metro of another. */
export function relayMetro(offset: number, metroOffset: number) {
  const metro = { host: LOOPBACK, port: portsAt(metroOffset).app, agent: false };
  return listen(
    (request, response) =>
      get({ ...metro, path: request.url }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
      ).on('error', (error) => response.destroy(error)),
    portsAt(offset).app,
    LOOPBACK,
  );
}
