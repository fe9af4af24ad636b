import type { Area } from '../core/handler';
import { deleteAccount, eraseAccountJob } from './deleteAccount';
import { countLosses, deleteChannel, eraseChannelJob } from './deleteChannel';

export const erasure = {
  handlers: {
    'account.delete': deleteAccount,
    'channels.countLosses': countLosses,
    'channels.delete': deleteChannel,
  },
  jobs: [eraseAccountJob, eraseChannelJob],
} satisfies Area;
