import { LOOPBACK } from '@pipfold/dev/addresses';
import type { BrowserContext } from '@playwright/test';

// Chromium itself logs every refusal by a callable, and every request that fails offline.
const EXPECTED = [
  /Failed to load resource: .* status of (400|401|403|404|429) .*\/us-central1\//,
  /Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
  /Failed to load resource: net::ERR_NAME_NOT_RESOLVED .*\/cleardot\.gif/,
];

// Firestore's client asks for this when it loses its connection, to learn whether it is offline.
// It goes nowhere, since the tests' Chromium resolves no outside name.
const OFFLINE_PROBE = /^https?:\/\/www\.google\.com\/images\/cleardot\.gif/;

/** Collects what no test may cause: an error in the console, or a request that leaves loopback. */
export function createWatchdog() {
  const errors: string[] = [];
  const strayRequests: string[] = [];
  const allowed = [...EXPECTED];

  function checkAddress(url: string) {
    if (OFFLINE_PROBE.test(url)) return;
    const { hostname } = new URL(url);
    if (hostname && hostname !== LOOPBACK) strayRequests.push(`A request left loopback: ${url}`);
  }

  return {
    async watch(context: BrowserContext) {
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('request', (request) => checkAddress(request.url()));
      // No socket connects, so an edit cannot hot-reload a reused Metro in the middle of a test.
      await context.routeWebSocket(/./, (socket) => checkAddress(socket.url()));
    },
    allow: (pattern: RegExp) => void allowed.push(pattern),
    problems: () => [
      ...strayRequests,
      ...errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
    ],
  };
}
