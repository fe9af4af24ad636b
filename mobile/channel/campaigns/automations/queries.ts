import { AUTOMATION_KINDS } from '@pipfold/domain/automations/model';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/api/errorText';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useList } from '@/lib/data/useList';
import { useOffice } from '@/lib/session/useOffice';

/** The automatic pips that this channel has ever saved. */
export const useAutomations = () =>
  useList(
    'automations',
    { where: [['channelId', '==', useOffice().channel.id]], limit: AUTOMATION_KINDS.length },
    { live: true },
  );

/** Says how many members win-back would reach at once, or why that is not known. */
export function useLapsedCount(inactiveDays: number | null) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const { data, error, isFetching, isPaused } = useOperationQuery(
    'automations.countLapsed',
    inactiveDays === null ? null : { channelId, inactiveDays },
    { staleTime: 0 },
  );
  if (isPaused) return { isKnown: false, text: t('refusals.unreachable') };
  if (error) return { isKnown: false, text: errorText(error) };
  if (!data || isFetching) return { isKnown: false, text: t('automations.lapsed.counting') };
  return { isKnown: true, text: t('automations.lapsed.count', data) };
}
