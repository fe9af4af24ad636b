import type { StaffRole } from '@pipfold/domain/staff/model';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { formatDate } from '@/lib/format/dates';

type Props = { colleague: StaffRole };

/** One member of staff, and the way to remove them. */
export function StaffRow({
  colleague: { channelId, userId, displayName: name, invitedAt },
}: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const remove = useOperation('staff.remove', {
    onSuccess() {
      setAsking(false);
      toast(t('staff.remove.done', { name }));
    },
  });

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('staff.since', { date: formatDate(invitedAt) })}
        trailing={
          <IconButton
            icon={UserMinus}
            variant="plain"
            label={t('common.removeNamed', { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        destructive
        open={asking}
        onClose={() => setAsking(false)}
        icon={UserMinus}
        title={t('staff.remove.title', { name })}
        message={t('staff.remove.message')}
        confirmLabel={t('common.remove')}
        loading={remove.isPending}
        error={remove.error && errorText(remove.error)}
        onConfirm={() => remove.mutate({ channelId, userId })}
      />
    </>
  );
}
