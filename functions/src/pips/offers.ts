import { PIP_LIMITS, type Pip } from '@pipfold/domain/pips/model';
import { updateChannel } from '../channels/updateChannel';
import type { ChannelCall } from '../core/handler';
import { requireRoom } from '../core/requireRoom';
import type { Work } from '../core/work';

/** Keeps the channel's summary of its live public pips, which the map reads, true to `pip`. */
export async function showOnMap(work: Work, pip: Pip) {
  const { id: pipId, title, category, expireAt } = pip;
  if (pip.visibility !== 'public' || pip.status === 'scheduled' || expireAt === null) return;
  const channel = await work.get(work.db.channels.doc(pip.channelId));
  if (!channel) return;

  const others = channel.offers.filter((offer) => offer.pipId !== pipId);
  const offer = { pipId, title, category, expireAt };
  updateChannel(work, channel, { offers: pip.status === 'live' ? [offer, ...others] : others });
}

/** The channel's document lists every live public pip, so their number needs a limit. */
export async function requireRoomOnMap({ db, channel, now }: ChannelCall) {
  const current = db.pips
    .where('channelId', '==', channel.id)
    .where('visibility', '==', 'public')
    .where('expireAt', '>', now);
  await requireRoom(current, PIP_LIMITS.publicAtOnce, 'tooManyPublicPips');
}
