import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useOffice } from '@/lib/session/useOffice';
import { useChannelTags } from '../../audiences/queries';
import { TagRow } from './TagRow';

/** The channel's tags, each with how many members have it. */
export function TagsScreen() {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const query = useChannelTags();
  const tags = query.data && query.data.tags;
  const counts = useOperationQuery('members.countTags', tags ? { channelId, tags } : null, {
    keepPrevious: true,
  });

  const empty = (
    <EmptyState
      icon={Tags}
      title={t('members.tags.empty')}
      message={t('members.tags.emptyMessage')}
      action={{ label: t('members.goToList'), onPress: () => router.dismissTo('/office/members') }}
    />
  );

  return (
    <Screen title={t('members.tags.title')}>
      <QueryView query={{ ...query, data: tags }} empty={empty}>
        {(names) => (
          <>
            <Text tone="muted">{t('members.tags.intro')}</Text>
            <RowGroup>
              {names.map((tag) => (
                <TagRow
                  key={tag}
                  tag={tag}
                  count={counts.data?.find((counted) => counted.tag === tag)?.count}
                  retagging={query.data?.retagging}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
