import { couponQr } from '@pipfold/domain/counter/qr';
import { REDEEM_CODE_LIFETIME } from '@pipfold/domain/coupons/model';
import { SECOND } from '@pipfold/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callOperation } from '@/lib/api/callOperation';
import { queryKeys } from '@/lib/data/queryKeys';
import { useIsInView } from '@/lib/inView';

// The next code is asked for just before this one ends, so that there is no gap between them.
const HANDOVER = 1.5 * SECOND;

/** Time since `start` by the phone's own clock. Being a difference, it holds if that clock is wrong. */
function useElapsed(start: number) {
  const [tick, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [start]);
  return Math.max(0, tick - start);
}

/** A held coupon's rotating code. `qr` is null whenever there is none that a till would take. */
export function useRedeemCode(instanceId: string) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.operation('issueRedeemToken', { instanceId }),
    queryFn: () => callOperation('issueRedeemToken', { instanceId }),
    refetchInterval: REDEEM_CODE_LIFETIME - HANDOVER,
    staleTime: 0,
    gcTime: 0,
    subscribed: useIsInView(),
  });
  const timeLeft = REDEEM_CODE_LIFETIME - useElapsed(dataUpdatedAt);

  return {
    qr: data && timeLeft > 0 ? couponQr(instanceId, data.nonce) : null,
    timeLeft,
    error: isFetching ? null : error,
    refetch,
  };
}
