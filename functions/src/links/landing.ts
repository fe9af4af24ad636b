import type { Channel } from '@pipfold/domain/channels/model';
import { hasExpired } from '@pipfold/domain/pips/model';
import { isRefusal } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import { landingText } from '../locales/en';
import { followLink } from './resolveLink';

/** What a landing page says. Anyone can read it, so it holds only what is public. */
export interface Landing {
  title: string;
  message: string;
  channel?: Channel;
  imageUrl?: string | null;
}

async function pipLanding({ db, now }: Context, channel: Channel, pipId: string) {
  const pip = (await db.pips.doc(pipId).get()).data();
  if (pip?.visibility !== 'public' || pip.status === 'scheduled' || channel.status !== 'active') {
    return landingText.privatePip(channel.name);
  }
  if (hasExpired(pip, now)) return landingText.endedPip(channel.name);
  return { title: pip.title, message: pip.body, imageUrl: pip.imageUrl };
}

async function describeLink(context: Context, token: string): Promise<Landing> {
  const { link, channel } = await followLink(context, token);
  switch (link.kind) {
    case 'pip':
      return { channel, ...(await pipLanding(context, channel, link.pipId)) };
    case 'invite':
      return { channel, ...landingText.invite(channel.name) };
    case 'staff':
      return { channel, ...landingText.staffInvite(channel.name) };
  }
}

/** The landing for a token, or null if it leads nowhere. */
export const landingFor = (context: Context, token: string) =>
  describeLink(context, token).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
