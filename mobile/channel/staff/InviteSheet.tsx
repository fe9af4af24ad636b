import type { StaffInvite } from '@pipfold/domain/staff/model';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { formatDateTime } from '@/lib/format/dates';
import { copyLink } from '@/lib/platform/copyLink';
import { shareLink } from '@/lib/platform/shareLink';
import { useOffice } from '@/lib/session/useOffice';

type Props = { invite: StaffInvite; onClose: () => void };

/** One invite, to be scanned on the spot or sent. */
export function InviteSheet({ invite: { token, url, expiresAt }, onClose }: Props) {
  const { t } = useTranslation();
  const { id: channelId, name, timeZone } = useOffice().channel;
  const revoke = useOperation('staff.revokeInvite', {
    onSuccess() {
      onClose();
      toast(t('staff.invite.revoked'));
    },
  });

  return (
    <Sheet open onClose={onClose} title={t('staff.invite.title')}>
      <QrCode value={url} label={t('staff.invite.qr')} size={240} />
      <Text variant="small" tone="muted" className="text-center">
        {t('staff.invite.message', { when: formatDateTime(expiresAt, timeZone) })}
      </Text>
      <Grid minItemWidth={128} maxColumns={2}>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('staff.invite.copy')}
          onPress={() => void copyLink(url)}
        />
        <Button
          icon={Share}
          label={t('common.share')}
          onPress={() => void shareLink({ url, title: t('staff.invite.shareTitle', { name }) })}
        />
      </Grid>
      <Button
        size="sm"
        variant="ghost"
        label={t('staff.invite.revoke')}
        loading={revoke.isPending}
        onPress={() => revoke.mutate({ channelId, token })}
      />
      {revoke.error && <Notice tone="danger" message={errorText(revoke.error)} />}
    </Sheet>
  );
}
