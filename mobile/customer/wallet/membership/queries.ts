import { useDoc } from '@/lib/data/useDoc';
import { useLivePagedList } from '@/lib/data/useLivePagedList';
import { useUserId } from '@/lib/session/useUser';

const HISTORY_PAGE = 8;

export const useShop = (channelId: string) => useDoc('channels', channelId, { offline: true }).data;

/** What happened to the user at one channel, newest first. */
export const useHistory = (channelId: string) =>
  useLivePagedList(
    'activity',
    {
      where: [
        ['channelId', '==', channelId],
        ['userId', '==', useUserId()],
      ],
      orderBy: ['at', 'desc'],
      limit: HISTORY_PAGE,
    },
    { offline: true },
  );
