import { walletCards } from '@pipfold/domain/wallet/cards';
import { useMemo } from 'react';
import { useHeldCoupons } from '@/customer/coupons/useHeldCoupons';
import { useStampProgress } from '@/customer/stamps/queries';
import { failuresOf } from '@/lib/data/failuresOf';
import { useNow } from '@/lib/data/useNow';
import { usePreferences } from '@/lib/session/usePreferences';
import { useMemberships } from './useMemberships';

/** Every card with its stamps and coupons, from three listeners however many cards there are. */
export function useWallet() {
  const now = useNow();
  const { pinnedChannelIds } = usePreferences().preferences;
  const queries = [useMemberships(), useStampProgress(), useHeldCoupons()] as const;
  const [{ data: memberships }, { data: progresses }, { data: coupons }] = queries;
  const failures = failuresOf(queries);

  const data = useMemo(
    () =>
      memberships &&
      progresses &&
      coupons &&
      walletCards({ memberships, progresses, coupons, pinnedChannelIds }, now),
    [memberships, progresses, coupons, pinnedChannelIds, now],
  );
  return { data, now, ...failures };
}
