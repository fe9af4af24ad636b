import { heldCards } from '@pipfold/domain/stamps/heldCards';
import { STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import { failuresOf } from '@/lib/data/failuresOf';
import { useDocs } from '@/lib/data/useDoc';
import { useList } from '@/lib/data/useList';
import { useNow } from '@/lib/data/useNow';
import { useUserId } from '@/lib/session/useUser';
import { useStampProgress } from './queries';

const MOST_GRANTS = 100;
const KEPT_CURRENT = { live: true, offline: true };

function useOfferedCards(channelId: string) {
  const forEveryMember = useList(
    'stampCards',
    {
      where: [
        ['channelId', '==', channelId],
        ['status', '==', 'live'],
        ['visibility', '==', 'members'],
      ],
      limit: STAMP_LIMITS.liveCards,
    },
    KEPT_CURRENT,
  );
  const grants = useList(
    'grants',
    {
      where: [
        ['userId', '==', useUserId()],
        ['channelId', '==', channelId],
        ['kind', '==', 'stampCard'],
      ],
      orderBy: ['grantedAt', 'desc'],
      limit: MOST_GRANTS,
    },
    KEPT_CURRENT,
  );
  const grantedIds = grants.data?.map(({ campaignId }) => campaignId);
  const granted = useDocs('stampCards', grantedIds, KEPT_CURRENT);

  const cards = [...(forEveryMember.data ?? []), ...(granted.data ?? [])];
  return {
    offered: cards.filter(({ status }) => status === 'live'),
    ...failuresOf([forEveryMember, grants, granted]),
  };
}

/** The user's stamp cards at one channel, with those not yet started at 0 of N. */
export function useHeldCards(channelId: string) {
  const runs = useStampProgress().data?.filter((run) => run.channelId === channelId);
  const { offered, ...failures } = useOfferedCards(channelId);
  const now = useNow();
  // Until the stamps are known, a started card would flash by as empty.
  return { cards: runs ? heldCards(offered, runs, now) : [], ...failures };
}
