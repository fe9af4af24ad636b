import type { Channel } from '@pipfold/domain/channels/model';
import { hasExpired } from '@pipfold/domain/pips/model';
import { isRefusal } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import { followLink } from './resolveLink';

/** What a landing page says. Anyone can read it, so it holds only what is public. */
export interface Landing {
  title: string;
  message: string;
  channel?: Channel;
  imageUrl?: string | null;
}

export const HOME: Landing = {
  title: 'Every shop’s card, in one wallet',
  message: 'Collect stamps, points and coupons from the shops you love, and find new ones nearby.',
};

export const DEAD_END: Landing = {
  title: 'This link no longer works',
  message: 'It may have been replaced or mistyped. Ask the shop for a new one.',
};

async function pipLanding({ db, now }: Context, channel: Channel, pipId: string) {
  const pip = (await db.pips.doc(pipId).get()).data();
  if (pip?.visibility !== 'public' || pip.status === 'scheduled' || channel.status !== 'active') {
    return { title: `A pip from ${channel.name}`, message: 'Open it in Pipfold to read it.' };
  }
  if (hasExpired(pip, now)) {
    return { title: 'This offer has ended', message: `See what ${channel.name} has on now.` };
  }
  return { title: pip.title, message: pip.body, imageUrl: pip.imageUrl };
}

async function describeLink(context: Context, token: string): Promise<Landing> {
  const { link, channel } = await followLink(context, token);
  switch (link.kind) {
    case 'pip':
      return { channel, ...(await pipLanding(context, channel, link.pipId)) };
    case 'invite':
      return {
        channel,
        title: `Join ${channel.name}`,
        message:
          'Keep your card, stamps and coupons on your phone. It’s free, and the shop never sees your e-mail or phone number.',
      };
    case 'staff':
      return {
        channel,
        title: `Join the team at ${channel.name}`,
        message: 'Accept in Pipfold to add stamps and redeem coupons. This invite works once.',
      };
  }
}

/** The landing for a token, or null if it leads nowhere. */
export const landingFor = (context: Context, token: string) =>
  describeLink(context, token).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
