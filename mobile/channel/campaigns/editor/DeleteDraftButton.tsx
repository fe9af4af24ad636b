import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';
import { leaveEditor } from './leaveEditor';
import type { Autosave } from './useAutosave';

type Props = { campaignId: string; autosave: Autosave };

/** Deletes the draft that is being edited, after asking. */
export function DeleteDraftButton({ campaignId, autosave }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const [asking, setAsking] = useState(false);
  const remove = useOperation('campaigns.deleteDraft', {
    refreshes: false,
    onError: () => autosave.resume(),
    onSuccess() {
      setAsking(false);
      toast(t('campaigns.editor.deleted'));
      leaveEditor();
    },
  });

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('campaigns.editor.delete')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t('campaigns.editor.deleteTitle')}
        message={t('campaigns.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        destructive
        loading={remove.isPending}
        error={remove.error ? errorText(remove.error) : undefined}
        onConfirm={() => autosave.suspendFor(() => remove.mutate({ channelId, campaignId }))}
      />
    </>
  );
}
