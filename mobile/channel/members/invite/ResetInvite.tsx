import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { toast } from '@/components/ui/toast';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { useOffice } from '@/lib/session/useOffice';

/** Revokes the invite link and makes a new one, after a warning about printed posters. */
export function ResetInvite() {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const reset = useConfirmedOperation('links.resetInvite', { channelId }, () =>
    toast(t('members.invite.resetDone'), { tone: 'success' }),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon={RotateCcw}
          tone="danger"
          title={t('members.invite.reset')}
          subtitle={t('members.invite.resetHint')}
          onPress={reset.ask}
        />
      </RowGroup>
      <ConfirmSheet
        {...reset.sheet}
        destructive
        icon={RotateCcw}
        title={t('members.invite.resetTitle')}
        message={t('members.invite.resetMessage')}
        confirmLabel={t('members.invite.reset')}
      />
    </>
  );
}
