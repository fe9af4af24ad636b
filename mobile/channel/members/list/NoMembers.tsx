import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOffice } from '@/lib/session/useOffice';

/** A channel that nobody has joined, with the way to a first member that this role has. */
export function NoMembers() {
  const { t } = useTranslation();
  const { isOwner } = useOffice();
  return (
    <EmptyState
      icon={Users}
      title={t('members.empty.title')}
      message={t(isOwner ? 'members.empty.owner' : 'members.empty.staff')}
      action={{
        label: t(isOwner ? 'members.empty.invite' : 'members.empty.scan'),
        onPress: () => router.navigate(isOwner ? '/office/invite' : '/office/scan'),
      }}
    />
  );
}
