import type { InboxItem } from '@pipfold/domain/inbox/model';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useMemberships } from '../wallet/useMemberships';

type Props = { item: InboxItem };

/** The way out for someone whom a shop added without their wish, perhaps from a picture of their QR. */
export function LeaveAndReset({ item: { channelId, channel } }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const isMember = useMemberships().data?.some((card) => card.channelId === channelId);

  const leave = useOperation('members.leave', {
    onSuccess() {
      setAsking(false);
      toast(t('inbox.added.done', { name: channel.name }), { tone: 'success' });
    },
  });
  // Leaving comes second because it hides the button, and a failure must leave a way to try again.
  const reset = useOperation('account.resetCode', {
    refreshes: false,
    onSuccess: () => leave.mutateAsync({ channelId }),
  });

  return (
    <>
      {isMember && (
        <Button
          label={t('inbox.added.leave')}
          variant="secondary"
          size="sm"
          onPress={() => setAsking(true)}
          className="mb-4 me-4 ms-[74px] self-start"
        />
      )}
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        icon={ShieldCheck}
        title={t('inbox.added.title', { name: channel.name })}
        message={t('inbox.added.message')}
        confirmLabel={t('inbox.added.leave')}
        loading={reset.isPending}
        error={reset.error && errorText(reset.error)}
        onConfirm={() => reset.mutate({})}
      />
    </>
  );
}
