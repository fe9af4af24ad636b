import { Refusal } from '@pipfold/domain/refusals';
import { MINUTE } from '@pipfold/domain/time';
import { QueryObserver } from '@tanstack/react-query';
import { beforeEach, expect, it, vi } from 'vitest';
import { loadBackend } from '../firebase/load';
import { createQueryClient, refreshQueries } from './queryClient';
import { readQuery } from './readQuery';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('../firebase/load', () => ({ loadBackend: vi.fn() }));
vi.useFakeTimers();

const settle = () => vi.advanceTimersByTimeAsync(0);
let client, screen, listeners;

beforeEach(async () => {
  listeners = [];
  loadBackend.mockResolvedValue({
    watch(_, watcher) {
      const stop = vi.fn();
      listeners.push({ ...watcher, stop });
      return stop;
    },
  });
  client = createQueryClient();
  screen = new QueryObserver(client, readQuery({ collection: 'pips', id: 'a' }, { live: true }));
  screen.subscribe(() => {});
  await settle();
});

it('leaves a working listener alone after a change', async () => {
  listeners[0].next('first');
  await settle();
  refreshQueries(client);
  await settle();
  listeners[0].next('second');

  expect(listeners).toHaveLength(1);
  expect(screen.getCurrentResult().data).toBe('second');
});

it('asks again after a change for a document that was refused', async () => {
  listeners[0].error(new Refusal('notAllowed'));
  await settle();
  expect(screen.getCurrentResult().data).toBeNull();

  refreshQueries(client);
  await settle();
  listeners[1].next('for members');
  await settle();

  expect(screen.getCurrentResult().data).toBe('for members');
});

it('stops listening a minute after the last screen has gone', async () => {
  listeners[0].next('first');
  screen.destroy();
  await settle();
  expect(listeners[0].stop).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(listeners[0].stop).toHaveBeenCalledOnce();
});

it('stops listening at once when the account’s cache is cleared', () => {
  client.clear();

  expect(listeners[0].stop).toHaveBeenCalledOnce();
});
