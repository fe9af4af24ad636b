import type { Membership } from '@pipfold/domain/members/model';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { usePreferences } from '@/lib/session/usePreferences';

type Props = { membership: Membership };

/** The way to the channel's page, and muting or leaving it. */
export function MembershipSettings({ membership: { channelId, channel } }: Props) {
  const { t } = useTranslation();
  const { preferences, setMuted } = usePreferences();
  const leave = useConfirmedOperation('members.leave', { channelId }, () => {
    toast(t('wallet.membership.left', { name: channel.name }));
    router.dismissTo('/');
  });

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('wallet.membership.channelPage')}
          icon={Store}
          onPress={() => router.push(`/channel/${channelId}`)}
        />
        <SwitchRow
          title={t('wallet.membership.mute')}
          subtitle={t('wallet.membership.muteHint')}
          icon={BellOff}
          value={preferences.mutedChannelIds.includes(channelId)}
          onChange={(muted) => setMuted(channelId, muted)}
        />
        <ListRow
          title={t('wallet.membership.leave')}
          icon={LogOut}
          tone="danger"
          onPress={leave.ask}
        />
      </RowGroup>
      <ConfirmSheet
        {...leave.sheet}
        destructive
        icon={LogOut}
        title={t('wallet.membership.leaveTitle', { name: channel.name })}
        message={t('wallet.membership.leaveMessage')}
        confirmLabel={t(leave.sheet.error ? 'common.retry' : 'wallet.membership.leaveConfirm')}
      />
    </>
  );
}
