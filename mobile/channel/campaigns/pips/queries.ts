import { COUPON_LIMITS } from '@pipfold/domain/coupons/model';
import type { PageCursor } from '@pipfold/domain/paging';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callOperation } from '@/lib/api/callOperation';
import { queryKeys } from '@/lib/data/queryKeys';
import { useDoc } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { useOffice } from '@/lib/session/useOffice';

export const useCoupon = (couponId: string) => useDoc('coupons', couponId);

/** Live, so that a coupon made from inside the pip editor shows at once. */
export const useAttachableCoupons = () =>
  useList(
    'campaigns',
    {
      where: [
        ['channelId', '==', useOffice().channel.id],
        ['kind', '==', 'coupon'],
        ['status', 'in', ['live', 'scheduled']],
      ],
      orderBy: ['updatedAt', 'desc'],
      limit: COUPON_LIMITS.atOnce,
    },
    { live: true },
  );

export function useRecipients(campaignId: string, search: string) {
  const request = { channelId: useOffice().channel.id, campaignId, search };
  return useInfiniteQuery({
    queryKey: queryKeys.operationPages('pips.recipients', request),
    queryFn: ({ pageParam: after }) => callOperation('pips.recipients', { ...request, after }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ recipients }) => recipients),
  });
}
