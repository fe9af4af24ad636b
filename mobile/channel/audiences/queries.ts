import { AUDIENCE_LIMITS } from '@pipfold/domain/audiences/model';
import { sortBy } from 'es-toolkit';
import { useDoc } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { useOffice } from '@/lib/session/useOffice';

export const useChannelTags = () => useDoc('channelTags', useOffice().channel.id, { live: true });

/** Oldest first. Staff have none. */
export function useSavedAudiences() {
  const { channel, isOwner } = useOffice();
  const { data = [] } = useList(
    'audiences',
    isOwner ? { where: [['channelId', '==', channel.id]], limit: AUDIENCE_LIMITS.saved } : null,
    { live: true },
  );
  return sortBy(data, ['createdAt']);
}
