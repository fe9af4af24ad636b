import { dayOf } from '@pipfold/domain/time';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';

/** Today on the channel's calendar, wherever its owner is. */
export const useChannelToday = () => dayOf(useNow(), useOffice().channel.timeZone);
