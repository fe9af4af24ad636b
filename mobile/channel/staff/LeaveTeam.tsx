import type { Channel } from '@pipfold/domain/channels/model';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { toast } from '@/components/ui/toast';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { useDocs } from '@/lib/data/useDoc';
import { useRoles } from '@/lib/session/useRoles';

function LeaveRow({ channel: { id: channelId, name } }: { channel: Channel }) {
  const { t } = useTranslation();
  const leave = useConfirmedOperation('staff.leave', { channelId }, () =>
    toast(t('staff.leave.done', { name })),
  );

  return (
    <>
      <ListRow icon={DoorOpen} title={t('staff.leave.row', { name })} onPress={leave.ask} />
      <ConfirmSheet
        {...leave.sheet}
        destructive
        icon={DoorOpen}
        title={t('staff.leave.title', { name })}
        message={t('staff.leave.message')}
        confirmLabel={t('staff.leave.confirm')}
      />
    </>
  );
}

/** A way out of each team on which the user is staff. */
export function LeaveTeam() {
  const jobs = useRoles().data?.filter(({ role }) => role === 'staff');
  const channels =
    useDocs(
      'channels',
      jobs?.map(({ channelId }) => channelId),
    ).data ?? [];
  if (channels.length === 0) return null;

  return (
    <RowGroup>
      {channels.map((channel) => (
        <LeaveRow key={channel.id} channel={channel} />
      ))}
    </RowGroup>
  );
}
