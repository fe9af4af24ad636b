import type { Area } from '../core/handler';
import { createChannel } from './createChannel';
import { refreshCards } from './refreshCards';
import { saveChannel } from './saveChannel';

export const channels = {
  handlers: { 'channels.create': createChannel, 'channels.update': saveChannel },
  jobs: [refreshCards],
} satisfies Area;
