import type { StaffRole } from '@pipfold/domain/staff/model';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { formatDate } from '@/lib/format/dates';

type Props = { colleague: StaffRole };

/** One member of staff, and the way to remove them. */
export function StaffRow({
  colleague: { channelId, userId, displayName: name, invitedAt },
}: Props) {
  const { t } = useTranslation();
  const remove = useConfirmedOperation('staff.remove', { channelId, userId }, () =>
    toast(t('staff.remove.done', { name })),
  );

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
            onPress={remove.ask}
          />
        }
      />
      <ConfirmSheet
        {...remove.sheet}
        destructive
        icon={UserMinus}
        title={t('staff.remove.title', { name })}
        message={t('staff.remove.message')}
        confirmLabel={t('common.remove')}
      />
    </>
  );
}
