import type { User } from '@pipfold/domain/account/model';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LeaveTeam } from '@/channel/staff/LeaveTeam';
import { OwnershipOffers } from '@/channel/staff/OwnershipOffers';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { NotificationsRow } from '@/customer/inbox/NotificationsRow';
import { useUser } from '@/lib/session/useUser';
import { DownloadDataRow } from './DownloadDataRow';
import { ModeSwitch } from './ModeSwitch';
import { SignOutRow } from './SignOutRow';

function Identity({ user }: { user: User }) {
  const { t } = useTranslation();
  // The initial gives up its room to a name in large text.
  const hasRoom = useTextScale() < 1.5;
  return (
    <Panel className="flex-row items-center">
      {hasRoom && <Avatar name={user.displayName} size={56} />}
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        label={t('account.profile.edit')}
        onPress={() => router.push('/profile/edit')}
      />
    </Panel>
  );
}

/** The account, the mode switch and the ways out. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen title={t('account.profile.title')}>
      <QueryView query={user}>{(data) => <Identity user={data} />}</QueryView>
      <OwnershipOffers />
      <ModeSwitch />
      <RowGroup>
        <NotificationsRow />
        {user.data && <DownloadDataRow user={user.data} />}
        <ListRow
          icon={Info}
          title={t('account.about.title')}
          onPress={() => router.push('/profile/about')}
        />
      </RowGroup>
      <LeaveTeam />
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('account.deleteAccount.title')}
          onPress={() => router.push('/profile/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
