import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useCampaign } from '../../queries';
import { useRecipients } from '../queries';

/** The members who have a pip in their Inbox. */
export function RecipientsScreen() {
  const { t } = useTranslation();
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const campaign = useCampaign(campaignId);

  return (
    <Screen title={t('pips.recipients.title')} subtitle={campaign.data?.title} scroll={false}>
      <PagedList
        query={useRecipients(campaignId)}
        keyOf={({ userId }) => userId}
        empty={<EmptyState icon={Users} title={t('pips.recipients.none')} />}
        grouped
        renderItem={({ userId, displayName, memberNo, status }) => (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={t('common.memberNo', { number: memberNo })}
            value={status === 'left' ? t('pips.recipients.left') : undefined}
            onPress={() => router.push(`/office/member/${userId}`)}
          />
        )}
      />
    </Screen>
  );
}
