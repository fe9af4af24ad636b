import { listingsOf } from '@pipfold/domain/channels/listings';
import type { Channel } from '@pipfold/domain/channels/model';
import { cardOf } from '@pipfold/domain/members/model';
import { isEqual } from 'es-toolkit';
import { geohashForLocation } from 'geofire-common';
import { startJob } from '../core/jobs';
import type { Work } from '../core/work';
import { refreshCards } from './refreshCards';

type Unindexed = Omit<Channel, 'geohash' | 'listings'>;

/** The fields by which the map finds a channel. */
export const mapIndexOf = (channel: Unindexed) => ({
  geohash: geohashForLocation([channel.lat, channel.lng]),
  listings: listingsOf(channel),
});

/** The one writer of changes to a channel: it keeps the map and the Wallet cards in step. */
export function updateChannel(
  work: Work,
  channel: Channel,
  changes: Partial<Omit<Unindexed, 'id' | 'createdAt'>>,
) {
  const changed = { ...channel, ...changes };
  work.update(work.db.channels.doc(channel.id), { ...changes, ...mapIndexOf(changed) });

  // The cards of a closing channel are about to be deleted.
  if (changed.status !== 'closing' && !isEqual(cardOf(changed), cardOf(channel))) {
    startJob(work, refreshCards, { channelId: channel.id });
  }
}
