import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';
import type { Undoable } from './till';

type Props = { action: Undoable; onClose: () => void; onUndone: () => void };

/** Asks before a stamp or a redemption is taken back. */
export function UndoSheet({ action: { id, kind, title }, onClose, onUndone }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const undo = useOperation('counter.undo', {
    onSuccess() {
      onClose();
      onUndone();
    },
  });

  return (
    <ConfirmSheet
      open
      destructive
      icon={Undo2}
      onClose={onClose}
      title={t(`scan.undo.${kind}.title`)}
      message={t(`scan.undo.${kind}.message`, { title })}
      confirmLabel={t('common.undo')}
      loading={undo.isPending}
      error={undo.error && errorText(undo.error)}
      onConfirm={() => undo.mutate({ channelId, entryId: id })}
    />
  );
}
