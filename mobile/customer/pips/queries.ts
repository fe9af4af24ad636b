import { isOfKind, type Visibility } from '@pipfold/domain/campaigns/model';
import { hasExpired, PIP_LIMITS } from '@pipfold/domain/pips/model';
import { orderBy } from 'es-toolkit';
import { failuresOf } from '@/lib/data/failuresOf';
import type { ListSpec } from '@/lib/data/specs';
import { useDoc, useDocs } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { useNow } from '@/lib/data/useNow';
import { useUserId } from '@/lib/session/useUser';
import { useSeat } from '../wallet/useSeat';

const LATEST = PIP_LIMITS.publicAtOnce;
const LIVE = { live: true };

export const usePip = (pipId: string) => useDoc('pips', pipId, LIVE);

export const useChannelOf = (channelId: string | undefined) => useDoc('channels', channelId);

/** The draft behind a test that its author sent to themselves. Nobody else can read it. */
export function useTestedDraft(pipId: string | null) {
  const { data, isLoading } = useDoc('campaigns', pipId, LIVE);
  return { campaign: isOfKind(data, 'pip') ? data : null, isLoading };
}

const livePips = (channelId: string, visibility: Visibility[]): ListSpec<'pips'> => ({
  where: [
    ['channelId', '==', channelId],
    ['status', '==', 'live'],
    ['visibility', 'in', visibility],
  ],
  orderBy: ['publishAt', 'desc'],
  limit: LATEST * visibility.length,
});

/** A channel's current pips that this user may read: the open ones, and those in their Inbox. */
export function useChannelPips(channelId: string) {
  const userId = useUserId();
  const now = useNow();
  const seat = useSeat(channelId);
  const isMember = seat.data?.status === 'active';

  const readable = livePips(channelId, isMember ? ['public', 'members'] : ['public']);
  const open = useList('pips', seat.data === undefined ? null : readable);
  const received: ListSpec<'notifications'> = {
    where: [
      ['userId', '==', userId],
      ['channelId', '==', channelId],
      ['kind', '==', 'pip'],
    ],
    orderBy: ['sentAt', 'desc'],
    limit: LATEST,
  };
  const inbox = useList('notifications', isMember ? received : null);
  const grantedIds = inbox.data
    ?.map(({ refId }) => refId)
    .filter((id) => open.data?.every((pip) => pip.id !== id));
  const granted = useDocs('pips', grantedIds);

  const current = [...(open.data ?? []), ...(granted.data ?? [])].filter(
    (pip) => !pip.automation && !hasExpired(pip, now),
  );
  const isWhole = open.data && (!isMember || granted.data);
  return {
    data: isWhole && orderBy(current, ['publishAt'], ['desc']),
    ...failuresOf([seat, open, inbox, granted]),
  };
}
