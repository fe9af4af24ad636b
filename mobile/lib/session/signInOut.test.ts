import { beforeEach, expect, it, vi } from 'vitest';
import { callOperation } from '../api/callOperation';
import { provideServices } from '../services';
import { signOut } from './signInOut';

const backend = vi.hoisted(() => ({ signOut: vi.fn() }));

vi.mock('../api/callOperation', () => ({ callOperation: vi.fn() }));
vi.mock('../firebase/load', () => ({ loadBackend: async () => backend }));
vi.useFakeTimers();

async function signOutWith(register) {
  provideServices({ push: { available: true, register } });
  void signOut();
  await vi.runAllTimersAsync();
}

beforeEach(() => void vi.clearAllMocks());

it('stops the pushes to this phone before it leaves the account', async () => {
  await signOutWith(async () => 'token');

  expect(callOperation).toHaveBeenCalledWith('account.forgetDevice', { pushToken: 'token' });
  expect(callOperation).toHaveBeenCalledBefore(backend.signOut);
});

it('signs out although the phone never comes up with its push token', async () => {
  await signOutWith(() => new Promise(() => {}));

  expect(backend.signOut).toHaveBeenCalledOnce();
});
