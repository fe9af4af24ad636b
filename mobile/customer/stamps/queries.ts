import { OPEN_STATES } from '@pipfold/domain/stamps/model';
import { useList } from '@/lib/data/useList';
import { useUserId } from '@/lib/session/useUser';

const MOST_PROGRESSES = 1000;

/** The user's unfinished and unclaimed stamp cards at every channel, in one query. */
export const useStampProgress = () =>
  useList(
    'stampProgress',
    {
      where: [
        ['userId', '==', useUserId()],
        ['state', 'in', OPEN_STATES],
      ],
      limit: MOST_PROGRESSES,
    },
    { live: true, offline: true },
  );
