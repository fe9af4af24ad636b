import type { Audience } from '@pipfold/domain/audiences/model';
import { MEMBER_LIMITS } from '@pipfold/domain/members/model';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { errorText } from '@/lib/api/errorText';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { useDebounced } from '@/lib/useDebounced';
import { audienceOfParam } from '../../audiences/audienceParam';
import { AudienceShortcuts } from '../../audiences/AudienceShortcuts';
import { useMemberList, type MemberListQuery } from '../queries';
import { FilterButton } from './FilterButton';
import { ListSummary } from './ListSummary';
import { MemberRow } from './MemberRow';
import { NoMembers } from './NoMembers';
import { SelectionBar } from './SelectionBar';
import { ToolButton } from './ToolButton';
import { useSelection } from './useSelection';

// The filter lives in the address, so that other screens can link to it and a reload keeps it.
const setAudience = (audience: Audience) =>
  router.setParams({ audience: audience === 'all' ? undefined : JSON.stringify(audience) });

function KeepSearching({ list }: { list: MemberListQuery }) {
  const { t } = useTranslation();
  return (
    <>
      {list.error ? (
        <Notice tone="danger" message={errorText(list.error)} />
      ) : (
        <Notice message={t('members.searchPaused')} />
      )}
      <Button
        label={t('members.keepSearching')}
        variant="secondary"
        loading={list.isFetchingNextPage}
        onPress={list.fetchNextPage}
      />
    </>
  );
}

/** The channel's members, to search and filter. An owner can also change many at once. */
export function MembersScreen() {
  const { t } = useTranslation();
  const { isOwner } = useOffice();
  const now = useNow();
  const audience = audienceOfParam(useLocalSearchParams<{ audience?: string }>().audience) ?? 'all';
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = useMemberList(audience, search);
  const selection = useSelection();

  const { members, isPaused } = list.data ?? {};
  const hasNoMembers = audience === 'all' && !search && members?.length === 0;

  function showAll() {
    setTyped('');
    setAudience('all');
  }

  const header = (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          label={t('members.search')}
          value={typed}
          onChange={setTyped}
          maxLength={MEMBER_LIMITS.searchLength}
          className="flex-1"
        />
        <FilterButton value={audience} onChange={setAudience} />
      </View>
      <View className="-my-1">
        <AudienceShortcuts value={audience} onChange={setAudience} />
      </View>
      <ListSummary audience={audience} list={list} selection={selection} />
    </>
  );
  const noMatch = (
    <EmptyState
      icon={SearchX}
      title={t('members.noMatch.title')}
      message={t('members.noMatch.message')}
      action={{ label: t('members.noMatch.action'), onPress: showAll }}
    />
  );

  return (
    <Screen
      root
      title={t('common.nav.members')}
      width="wide"
      scroll={false}
      actions={
        isOwner && (
          <ToolButton
            primary
            icon={UserPlus}
            label={t('members.invite.title')}
            onPress={() => router.push('/office/invite')}
          />
        )
      }
      footer={selection.isActive && <SelectionBar selection={selection} />}
    >
      <PagedList
        grouped
        query={{ ...list, data: members, hasNextPage: list.hasNextPage && !isPaused }}
        keyOf={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} now={now} selection={selection} />}
        header={!hasNoMembers && header}
        empty={hasNoMembers ? <NoMembers /> : !isPaused && noMatch}
        footer={isPaused && <KeepSearching list={list} />}
      />
    </Screen>
  );
}
