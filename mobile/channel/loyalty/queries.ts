import type { Member } from '@pipfold/domain/members/model';
import { OPEN_STATES, STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import { useList } from '@/lib/data/useList';
import { useLivePagedList } from '@/lib/data/useLivePagedList';

const HISTORY_PAGE = 10;

const about = ({ channelId, userId }: Member) =>
  [
    ['channelId', '==', channelId],
    ['userId', '==', userId],
  ] as const;

export const useMemberProgress = (member: Member) =>
  useList(
    'stampProgress',
    { where: [...about(member), ['state', 'in', OPEN_STATES]], limit: STAMP_LIMITS.openProgresses },
    { live: true },
  );

export const useMemberHistory = (member: Member) =>
  useLivePagedList('activity', {
    where: about(member),
    orderBy: ['at', 'desc'],
    limit: HISTORY_PAGE,
  });
