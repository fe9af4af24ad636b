import { MOST_CHANNELS_OWNED } from '@pipfold/domain/channels/model';
import { refuse } from '@pipfold/domain/refusals';
import type { Work } from '../core/work';

/** Refuses if one more channel would take the user past the limit. */
export async function requireRoomToOwn(work: Work, userId: string) {
  const owned = await work.query(work.db.channels.where('ownerId', '==', userId));
  if (owned.filter(({ status }) => status !== 'closing').length >= MOST_CHANNELS_OWNED) {
    refuse('tooManyChannels', { limit: MOST_CHANNELS_OWNED });
  }
}
