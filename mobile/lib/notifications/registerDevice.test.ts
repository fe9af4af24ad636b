import { beforeEach, expect, it, vi } from 'vitest';
import { callOperation } from '../api/callOperation';
import { provideServices } from '../services';
import { registerDevice } from './registerDevice';

vi.mock('../api/callOperation', () => ({ callOperation: vi.fn() }));
vi.mock('../format/locale', () => ({ deviceTimeZone: () => 'Europe/Berlin' }));

const phoneWith = (token, available = true) =>
  provideServices({ push: { available, register: async () => token } });
const sent = () => callOperation.mock.calls.map(([, input]) => input);

beforeEach(() => void callOperation.mockClear());

it.each(['known', null])(
  'sends nothing when the zone is the same and the token is %s',
  async (token) => {
    phoneWith(token);
    await registerDevice({ pushToken: 'known', timeZone: 'Europe/Berlin' });

    expect(sent()).toEqual([]);
  },
);

it('sends a new token', async () => {
  phoneWith('new');
  await registerDevice({ pushToken: 'known', timeZone: 'Europe/Berlin' });

  expect(sent()).toEqual([{ pushToken: 'new', timeZone: 'Europe/Berlin' }]);
});

it('sends a new zone, and no token while push is unavailable', async () => {
  phoneWith('new', false);
  await registerDevice({ pushToken: null, timeZone: 'UTC' });

  expect(sent()).toEqual([{ pushToken: null, timeZone: 'Europe/Berlin' }]);
});
