import { refuse } from '../refusals';
import type { Channel } from './model';

/** The channel, if it takes joins, sends and scans. */
export function requireOpen(channel: Channel | undefined): Channel {
  if (channel?.status === 'suspended') refuse('channelSuspended');
  return channel?.status === 'active' ? channel : refuse('notFound');
}
