import type { PipDraft } from '@pipfold/domain/pips/draft';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';

type Props = { campaignId: string; draft: PipDraft };

/** Sends a draft to its author alone. */
export function SendTestButton({ campaignId, draft }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const test = useOperation('pips.sendTest', {
    refreshes: false,
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
    onSuccess: ({ pushed }) =>
      toast(t(pushed ? 'pips.test.pushed' : 'pips.test.inboxOnly'), {
        tone: 'success',
        action: { label: t('pips.test.open'), onPress: () => router.push(`/pip/${campaignId}`) },
      }),
  });

  return (
    <Button
      label={t('pips.test.send')}
      icon={Smartphone}
      variant="secondary"
      loading={test.isPending}
      onPress={() => test.mutate({ channelId, campaignId, draft })}
    />
  );
}
