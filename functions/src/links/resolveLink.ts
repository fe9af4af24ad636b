import { brandOf } from '@pipfold/domain/channels/model';
import { id } from '@pipfold/domain/fields';
import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import type { Handler } from '../core/handler';

/** The link and its channel, or a refusal if the token leads nowhere any more. */
export async function followLink({ db, now }: Context, token: string) {
  const link = id.safeParse(token).success && (await db.links.doc(token).get()).data();
  if (!link) refuse('linkInvalid');
  if (link.kind === 'staff' && link.expiresAt <= now) refuse('inviteExpired');

  const channel = (await db.channels.doc(link.channelId).get()).data();
  if (!channel || channel.status === 'closing') refuse('linkInvalid');
  return { link, channel };
}

/** Only says where a link leads. Whether the caller may read a pip is left to the rules. */
export const resolveLink: Handler<'links.resolve'> = async (call, { token }) => {
  const { link, channel } = await followLink(call, token);
  return { link, channel: brandOf(channel) };
};
