import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { Refusal } from '@pipfold/domain/refusals';
import { ExpoRoot } from 'expo-router';
import { act, getMockContext, render, screen, waitFor } from 'expo-router/testing-library';
import { t } from 'i18next';
import { BackHandler } from 'react-native';
import { loadBackend } from '@/lib/firebase/load';
import '@/lib/i18n/setup';
import { provideServices } from '@/lib/services';
import { accountCache } from '@/lib/session/accountCache';
import { useSession } from '@/lib/session/useSession';
import '@/shell/deferredScreens';
import { Launch } from '@/shell/Launch';
import { DEMO_LOGINS } from '../demoLogins';
import { fakeRegister } from '../fakePush';
import { routesIn, withParams } from '../routes';

jest.mock('@/lib/firebase/load');

const APP_FOLDER = path.resolve(__dirname, '../../mobile/app');
const NEWCOMER = { email: 'newcomer@example.test', displayName: '' };

let unanswered = 0;

async function ask(endpoint, body) {
  unanswered++;
  const options = { method: 'POST', agent: false, headers: { 'content-type': 'application/json' } };
  const response = await new Promise((resolve, reject) =>
    request(`${process.env.PIPFOLD_DEMO_SERVER}/${endpoint}`, options, resolve)
      .on('error', reject)
      .end(JSON.stringify(body)),
  );
  return JSON.parse(await text(response).finally(() => unanswered--));
}

const backendFor = (userId) => ({
  watchUserId: (onChange) => void onChange(userId),
  read: (read) => ask('read', read),
  watch(read, watcher) {
    ask('read', read).then(watcher.next);
    return () => {};
  },
  async call(_, { operation, requestId, ...input }) {
    const { result = null, refusal } = await ask('call', { userId, operation, input });
    if (refusal) throw new Refusal(refusal.code, refusal.values);
    return result;
  },
});

/** Waits until the screen has asked for nothing for a while, since one answer leads to the next question. */
async function loaded() {
  for (let quietTurns = 0; quietTurns < 5; quietTurns = unanswered ? 0 : quietTurns + 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 30)));
  }
}

function loginFor(route) {
  if (route === '/welcome') return NEWCOMER;
  return route.startsWith('/office') ? DEMO_LOGINS.owner : DEMO_LOGINS.customer;
}

async function visit(route, config = { mapsKey: null }) {
  const { params, ...account } = await ask('sign-in', loginFor(route));
  const userId = route === '/sign-in' ? null : account.userId;
  loadBackend.mockResolvedValue(backendFor(userId));
  useSession.setState({ userId, channelId: null });
  provideServices({ config, push: { available: true, register: fakeRegister } });

  render(<ExpoRoot context={getMockContext(APP_FOLDER)} location={withParams(route, params)} />, {
    wrapper: Launch,
  });
  await loaded();
}

function expectWorkingScreen() {
  const failures = ['error.title', 'error.crashTitle', 'notFound.heading'].map((key) =>
    t(`common.${key}`),
  );
  expect(console.error.mock.calls).toEqual([]);
  expect(failures.filter((failure) => screen.queryByText(failure))).toEqual([]);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
}

beforeEach(() => void jest.spyOn(console, 'error').mockReset());

it.each(routesIn(APP_FOLDER))('%s renders on the demo data', async (route) => {
  await visit(route);
  expectWorkingScreen();
});

it('/explore renders with a Google Maps key', async () => {
  await visit('/explore', { mapsKey: 'key' });
  expectWorkingScreen();
});

it('draws the saved cards with no router and no Firebase', async () => {
  await visit('/');
  const number = screen.getAllByText(/^No\. \d{6}$/)[0].props.children;
  const { persister } = accountCache(useSession.getState().userId);
  const saved = async () => JSON.stringify(await persister.restoreClient());
  await waitFor(async () => expect(await saved()).toContain('couponInstances'), { timeout: 9000 });
  screen.unmount();
  loadBackend.mockClear();

  render(<Launch />);
  await loaded();

  expect(screen.getByText(number, { includeHiddenElements: true })).toBeTruthy();
  expect(loadBackend).not.toHaveBeenCalled();
});

it('takes Android’s Back from a screen that a link opened to the Wallet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await visit('/pip/[pipId]');

  act(() => void expect(listen.mock.calls.findLast(([, onBack]) => onBack())).toBeDefined());
  await loaded();

  expect(screen.getByRole('heading', { name: 'Wallet' })).toBeTruthy();
});
