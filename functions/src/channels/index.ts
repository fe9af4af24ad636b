import type { Area } from '../core/handler';
import { createChannel } from './createChannel';

export const channels = { handlers: { 'channels.create': createChannel } } satisfies Area;
