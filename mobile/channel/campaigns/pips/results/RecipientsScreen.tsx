import { MEMBER_LIMITS } from '@pipfold/domain/members/model';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebounced } from '@/lib/useDebounced';
import { useCampaign } from '../../queries';
import { useRecipients } from '../queries';

/** The members who have a pip in their Inbox. */
export function RecipientsScreen() {
  const { t } = useTranslation();
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const campaign = useCampaign(campaignId);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());

  return (
    <Screen title={t('pips.recipients.title')} subtitle={campaign.data?.title} scroll={false}>
      <PagedList
        query={useRecipients(campaignId, search)}
        header={
          <SearchField
            label={t('members.search')}
            maxLength={MEMBER_LIMITS.searchLength}
            value={typed}
            onChange={setTyped}
          />
        }
        keyOf={({ userId }) => userId}
        empty={
          <EmptyState
            icon={Users}
            title={t(search ? 'pips.recipients.noMatch' : 'pips.recipients.none')}
          />
        }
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
