import type { Clock, PushSender } from './services';

export const systemClock: Clock = { now: () => Promise.resolve(Date.now()) };

/** Stands where a push vendor will plug in. Everything still reaches the Inbox. */
export const noPushVendor: PushSender = {
  available: false,
  send: () => Promise.reject(new Error('No push service is configured.')),
};
