import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/lib/data/queryKeys';
import { useOffice } from '@/lib/session/useOffice';
import { withLatest, withoutAction, type RecentAction } from './till';

/** What was lately done at this till, newest first. It is kept on disk, so Undo survives a restart. */
export function useRecentActions(ofTurn: RecentAction[]) {
  const channelId = useOffice().channel.id;
  const client = useQueryClient();
  const { data: actions = [] } = useQuery<RecentAction[]>({
    queryKey: queryKeys.till(channelId),
    queryFn: skipToken,
    gcTime: Infinity,
    meta: { offline: true },
  });

  const [latest] = ofTurn;
  useEffect(() => {
    if (!latest) return;
    client.setQueryData<RecentAction[]>(queryKeys.till(channelId), (earlier = []) =>
      withLatest(earlier, latest),
    );
  }, [client, channelId, latest]);

  return {
    actions,
    forget: (action: RecentAction) =>
      void client.setQueryData(queryKeys.till(channelId), withoutAction(actions, action)),
  };
}
