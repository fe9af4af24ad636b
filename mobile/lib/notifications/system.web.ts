import type * as Phone from './system';

// Pushes go to phones. In a browser the live Inbox and its badge do their work.

export const readPermission: typeof Phone.readPermission = () => Promise.resolve('unsupported');

export const askPermission = readPermission;

export const readDeviceToken: typeof Phone.readDeviceToken = () => Promise.resolve(null);

export const watchNotifications: typeof Phone.watchNotifications = () => () => {};
