import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall } from './handler';

/** The document, if it is the calling channel's. Another's is refused like one that does not exist. */
export const requireOwn = <Doc extends { channelId: string }>(
  { channel }: ChannelCall,
  doc: Doc | undefined,
) => (doc?.channelId === channel.id ? doc : refuse('notFound'));
