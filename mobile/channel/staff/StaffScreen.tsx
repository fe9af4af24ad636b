import type { StaffInvite } from '@pipfold/domain/staff/model';
import { sortBy } from 'es-toolkit';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { formatDateTime } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import { InviteSheet } from './InviteSheet';
import { useStaff } from './queries';
import { StaffRow } from './StaffRow';
import { TransferChannel } from './TransferChannel';

/** Who works the till, who is invited to, and who would own the channel next. */
export function StaffScreen() {
  const { t } = useTranslation();
  const { id: channelId, timeZone } = useOffice().channel;
  const staff = useStaff();
  const {
    data: invites = [],
    error,
    refetch,
  } = useOperationQuery('staff.listInvites', { channelId });
  const [shown, setShown] = useState<StaffInvite | null>(null);
  const invite = useOperation('staff.invite', {
    onSuccess: (created) => setShown(created),
    onError: (failure) => toast(errorText(failure), { tone: 'danger' }),
  });

  // Whoever joins uses an invite up.
  const headcount = staff.data?.length;
  useEffect(() => void refetch({ cancelRefetch: false }), [headcount, refetch]);

  return (
    <Screen
      title={t('staff.title')}
      footer={
        <Button
          className="flex-1"
          icon={UserPlus}
          label={t('staff.invite.create')}
          loading={invite.isPending}
          onPress={() => invite.mutate({ channelId })}
        />
      }
    >
      <Section title={t('staff.team')} hint={t('staff.teamHint')}>
        <QueryView
          query={staff}
          empty={
            <Panel>
              <EmptyState
                compact
                icon={UserPlus}
                title={t('staff.alone.title')}
                message={t('staff.alone.message')}
              />
            </Panel>
          }
        >
          {(team) => (
            <RowGroup>
              {sortBy(team, ['invitedAt']).map((colleague) => (
                <StaffRow key={colleague.id} colleague={colleague} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      {invites.length > 0 && (
        <Section title={t('staff.invite.open')}>
          <RowGroup>
            {invites.map((open) => (
              <ListRow
                key={open.token}
                icon={QrCode}
                title={t('staff.invite.row')}
                subtitle={t('staff.invite.until', {
                  when: formatDateTime(open.expiresAt, timeZone),
                })}
                onPress={() => setShown(open)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {error && (
        <Notice
          tone="danger"
          title={t('staff.invite.failed')}
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {staff.data && <TransferChannel staff={staff.data} />}
      {shown && <InviteSheet invite={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}
