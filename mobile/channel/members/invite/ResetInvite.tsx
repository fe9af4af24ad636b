import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';

/** Revokes the invite link and makes a new one, after a warning about printed posters. */
export function ResetInvite() {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const [isAsking, setAsking] = useState(false);
  const reset = useOperation('links.resetInvite', {
    onSuccess() {
      setAsking(false);
      toast(t('members.invite.resetDone'), { tone: 'success' });
    },
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon={RotateCcw}
          tone="danger"
          title={t('members.invite.reset')}
          subtitle={t('members.invite.resetHint')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        icon={RotateCcw}
        title={t('members.invite.resetTitle')}
        message={t('members.invite.resetMessage')}
        confirmLabel={t('members.invite.reset')}
        loading={reset.isPending}
        error={reset.error && errorText(reset.error)}
        onConfirm={() => reset.mutate({ channelId })}
      />
    </>
  );
}
