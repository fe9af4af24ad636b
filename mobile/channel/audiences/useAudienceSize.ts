import type { Audience } from '@pipfold/domain/audiences/model';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useOffice } from '@/lib/session/useOffice';

/** How many members an audience holds now, counted by the query that Publish runs. */
export function useAudienceSize(audience: Audience | null) {
  const channelId = useOffice().channel.id;
  return useOperationQuery('resolveAudience', audience && { channelId, audience });
}
