import type { Audience } from '@pipfold/domain/audiences/model';
import { router } from 'expo-router';
import { t } from 'i18next';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import Tags from 'lucide-react-native/icons/tags';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { useTextScale } from '@/components/ui/useTextScale';
import { useOffice } from '@/lib/session/useOffice';
import { describeAudience } from '../../audiences/describeAudience';
import { newCampaignHref } from '../../campaigns/hrefs';
import { ExportMembersButton } from '../../reports/ExportMembersButton';
import type { MemberListQuery } from '../queries';
import { MemberTableHead } from './MemberTable';
import { ToolButton } from './ToolButton';
import type { Selection } from './useSelection';

type Props = { audience: Audience; list: MemberListQuery; selection: Selection };

function countText({ data, hasNextPage }: MemberListQuery) {
  if (!data) return '';
  if (data.count !== null) return t('members.count', { count: data.count });
  return t(hasNextPage ? 'members.foundSoFar' : 'members.found', { count: data.members.length });
}

/** What the list holds, in a number and in words, and what an owner can do with it. */
export function ListSummary({ audience, list, selection }: Props) {
  const { isOwner } = useOffice();
  const isWide = useIsWide();
  const textScale = useTextScale();
  const members = list.data?.members ?? [];
  // Neither a pip nor an export can be narrowed by name, so a search offers neither.
  const isWholeAudience = Boolean(list.data?.count);

  const sentence = audience !== 'all' && (
    <Text variant="small" tone="muted" className={isWide ? undefined : '-mt-2'}>
      {describeAudience(audience)}
    </Text>
  );
  const sendPip = isOwner && isWholeAudience && audience !== 'all' && !selection.isActive && (
    <Button
      label={t('members.sendPip')}
      icon={Send}
      variant="tinted"
      onPress={() => router.push(newCampaignHref('pip', audience))}
    />
  );
  const selectAll = isOwner && (
    <Checkbox
      hideLabel={isWide}
      label={t('members.select.all')}
      value={members.every(selection.has)}
      onChange={(isSelected) => selection.set(members, isSelected)}
    />
  );

  return (
    <>
      <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-3">
        <View aria-live="polite" className="flex-1" style={{ minWidth: 112 * textScale }}>
          <Text variant="heading">{countText(list)}</Text>
          {isWide && sentence}
        </View>
        {isWide && sendPip}
        {isOwner && (
          <View className="flex-row items-center gap-2">
            {isWholeAudience && <ExportMembersButton audience={audience} />}
            <ToolButton
              icon={Tags}
              label={t('members.tags.manage')}
              onPress={() => router.push('/office/tags')}
            />
            {!isWide && (
              <IconButton
                icon={ListChecks}
                label={t('members.select.start')}
                selected={selection.isActive}
                onPress={selection.isActive ? selection.stop : selection.start}
              />
            )}
          </View>
        )}
      </View>
      {!isWide && sentence}
      {!isWide && sendPip}
      {members.length > 0 && isWide && <MemberTableHead checkbox={selectAll} />}
      {members.length > 0 && !isWide && selection.isActive && (
        <View className="-my-2 px-4">{selectAll}</View>
      )}
    </>
  );
}
