import { LOG_TOPICS } from '@pipfold/domain/reports/model';
import { ledgerOf } from '@pipfold/domain/reports/months';
import { monthOf } from '@pipfold/domain/reports/range';
import type { Day } from '@pipfold/domain/time';
import { useMemo } from 'react';
import { failuresOf } from '@/lib/data/failuresOf';
import { useList } from '@/lib/data/useList';
import { useOffice } from '@/lib/session/useOffice';

const LIVE = { live: true };

const ROWS_SHOWN = { activity: 5, campaigns: 6 };

/** Above the most months, or unfolded shards, that a few weeks can have. */
const MOST_TOTALS = 200;

// A visit comes with the stamp or redemption that made it, and would only repeat it.
const HEADLINE_KINDS = Object.values(LOG_TOPICS)
  .flat()
  .filter((kind) => kind !== 'visited');

const useOurs = () => ['channelId', '==', useOffice().channel.id] as const;

/** The channel's totals from `since` on, as they change. */
export function useLiveLedger(since: Day) {
  const openBook = [useOurs(), ['book', '==', 'open']] as const;
  const months = useList(
    'monthTotals',
    { where: [...openBook, ['month', '>=', monthOf(since)]], limit: MOST_TOTALS },
    LIVE,
  );
  const shards = useList(
    'dayTotals',
    { where: [...openBook, ['day', '>=', since]], limit: MOST_TOTALS },
    LIVE,
  );

  return {
    data: useMemo(
      () => months.data && shards.data && ledgerOf(months.data, shards.data),
      [months.data, shards.data],
    ),
    ...failuresOf([months, shards]),
  };
}

export const useRecentActivity = () =>
  useList(
    'activity',
    {
      where: [useOurs(), ['kind', 'in', HEADLINE_KINDS]],
      orderBy: ['at', 'desc'],
      limit: ROWS_SHOWN.activity,
    },
    LIVE,
  );

export const useLiveCampaigns = () =>
  useList(
    'campaigns',
    {
      where: [useOurs(), ['status', '==', 'live']],
      orderBy: ['updatedAt', 'desc'],
      limit: ROWS_SHOWN.campaigns,
    },
    LIVE,
  );

/** Whether any campaign of a kind was published, once that is known. These collections hold no drafts. */
export function useHasPublished(contents: 'pips' | 'coupons' | 'stampCards') {
  const { data } = useList(contents, { where: [useOurs()], limit: 1 });
  return data && data.length > 0;
}
