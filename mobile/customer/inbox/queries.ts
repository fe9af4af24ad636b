import { copyStateAt } from '@pipfold/domain/coupons/copies';
import type { InboxItem } from '@pipfold/domain/inbox/model';
import { hasExpired } from '@pipfold/domain/pips/model';
import { useDoc } from '@/lib/data/useDoc';
import { useLivePagedList } from '@/lib/data/useLivePagedList';
import { useNow } from '@/lib/data/useNow';
import { useUserId } from '@/lib/session/useUser';

export const useInbox = () =>
  useLivePagedList(
    'notifications',
    { where: [['userId', '==', useUserId()]], orderBy: ['sentAt', 'desc'], limit: 25 },
    { offline: true },
  );

/**
 * What has become of the offer that an item is about. Only rows in view ask, which costs less than
 * rewriting every recipient's item whenever a campaign is ended or extended.
 */
export function useOfferOf({ kind, refId }: InboxItem) {
  const now = useNow();
  const pip = useDoc('pips', kind === 'pip' ? refId : null).data;
  const copy = useDoc('couponInstances', kind === 'expiring' ? refId : null).data;

  function outcome() {
    if (pip === null || copy === null || (pip && hasExpired(pip, now))) return 'ended';
    const state = copy ? copyStateAt(copy, now) : 'active';
    if (state !== 'active') return state === 'used' ? 'used' : 'ended';
  }

  return { outcome: outcome(), imageUrl: pip?.imageUrl } as const;
}
