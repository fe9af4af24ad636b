import { refuse } from '@pipfold/domain/refusals';
import type { ChannelCall } from './handler';
import type { Work } from './work';

/** The document, if it is the calling channel's. Another's is refused like one that does not exist. */
export const requireOwn = <Doc extends { channelId: string }>(
  { channel }: ChannelCall,
  doc: Doc | undefined,
) => (doc?.channelId === channel.id ? doc : refuse('notFound'));

/** Reads the channel in this commit: it may have been transferred or deleted since the call began. */
export async function lockOwnChannel(work: Work, call: ChannelCall) {
  const channel = await work.get(work.db.channels.doc(call.channel.id));
  if (!channel || channel.status === 'closing') refuse('notFound');
  return channel.ownerId === call.userId ? channel : refuse('notAllowed');
}
