import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { seatId } from '@pipfold/domain/ids';
import { LOG_TOPICS, type TeamReport } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import type { Filter } from '@/lib/data/specs';
import { useDoc } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { usePagedList } from '@/lib/data/usePagedList';
import { useOffice } from '@/lib/session/useOffice';
import { cashierName } from '../reports/describe/team';
import type { LogFilter } from './logFilter';

const PAGE_SIZE = 40;

export function useLog({ startsAt, endsAt }: TeamReport, { topic, cashierId }: LogFilter) {
  const where: Filter<'activity'>[] = [
    ['channelId', '==', useOffice().channel.id],
    ['at', '>=', startsAt],
    ['at', '<', endsAt],
  ];
  if (topic) where.push(['kind', 'in', LOG_TOPICS[topic]]);
  if (cashierId) where.push(['cashierId', '==', cashierId]);
  return usePagedList('activity', { where, orderBy: ['at', 'desc'], limit: PAGE_SIZE });
}

// Entries hold no names, so that a renamed or deleted account needs no change to the log.

/** Undefined while it loads. */
export function useMemberName({ channelId, userId }: ActivityEntry) {
  const { data } = useDoc('members', userId && seatId(channelId, userId));
  return userId && data !== null ? data?.displayName : t('activity.formerMember');
}

/** Undefined while it loads, and where no cashier took part. */
export function useCashierName({ channelId, cashierId }: ActivityEntry) {
  const where: Filter<'staffRoles'>[] = [
    ['channelId', '==', channelId],
    ['cashierId', '==', cashierId],
  ];
  const { data } = useList('staffRoles', cashierId ? { where, limit: 1 } : null);
  return data && cashierName(data[0]?.displayName);
}
