import { copyStateAt } from '@pipfold/domain/coupons/copies';
import { WALLET_LIMITS } from '@pipfold/domain/wallet/model';
import { useMemo } from 'react';
import { useList } from '@/lib/data/useList';
import { useNow } from '@/lib/data/useNow';
import { useUserId } from '@/lib/session/useUser';

/** The user's unused, unexpired coupons at every channel, the soonest to expire first. */
export function useHeldCoupons() {
  const now = useNow();
  const { data, error, refetch } = useList(
    'couponInstances',
    {
      where: [
        ['userId', '==', useUserId()],
        ['state', '==', 'active'],
      ],
      orderBy: ['validTo', 'asc'],
      limit: WALLET_LIMITS.coupons,
    },
    { live: true, offline: true },
  );
  const byClock = useMemo(
    () => ({
      data: data?.filter((copy) => copyStateAt(copy, now) === 'active'),
      /** Past their end, though not yet stored as expired. */
      lapsed: data?.filter((copy) => copyStateAt(copy, now) === 'expired') ?? [],
    }),
    [data, now],
  );
  return { ...byClock, error, refetch };
}
