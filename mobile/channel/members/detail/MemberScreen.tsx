import type { Member } from '@pipfold/domain/members/model';
import { router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';
import { MemberLoyalty } from '../../loyalty/MemberLoyalty';
import { useMember } from '../queries';
import { TierChoice } from '../TierChoice';
import { MemberProfile } from './MemberProfile';
import { MemberTags } from './MemberTags';
import { NoteForm } from './NoteForm';

type Props = { member: Member };

function MemberTier({ member: { channelId, userId, tier: stored } }: Props) {
  const { mutate, isPending, variables, error } = useOperation('members.update');
  return (
    <TierChoice
      value={(isPending && variables.tier) || stored}
      error={error ? errorText(error) : undefined}
      onChange={(tier) => mutate({ channelId, userIds: [userId], tier })}
    />
  );
}

/** What the channel keeps about a member. Staff only read it. */
function MemberRecord({ member }: Props) {
  const { t } = useTranslation();
  const { isOwner } = useOffice();
  const editable = isOwner && member.status === 'active';

  return (
    <Panel padded={false} className="gap-5 p-4">
      <MemberTags member={member} editable={editable} />
      {editable && <MemberTier member={member} />}
      {isOwner && <NoteForm member={member} />}
      {!isOwner && member.note !== '' && (
        <Field label={t('members.detail.note')}>
          <Text>{member.note}</Text>
        </Field>
      )}
    </Panel>
  );
}

/** One member: who they are, their tags, tier and note, and what they have earned. */
export function MemberScreen() {
  const { t } = useTranslation();
  const query = useMember(useLocalSearchParams<{ userId: string }>().userId);
  const isWide = useIsWide();

  const missing = (
    <EmptyState
      icon={UserX}
      title={t('members.detail.missing')}
      message={t('members.detail.missingMessage')}
      action={{ label: t('members.goToList'), onPress: () => router.dismissTo('/office/members') }}
    />
  );

  return (
    <Screen title={t('members.detail.title')} width={isWide ? 'wide' : 'narrow'}>
      <QueryView query={query} empty={missing}>
        {(member) => (
          <View key={member.id} className={isWide ? 'flex-row items-start gap-8' : 'gap-6'}>
            <View className={isWide ? 'w-[45%] max-w-[420px] gap-3' : 'gap-3'}>
              {member.status === 'left' && (
                <Notice
                  tone="warning"
                  message={t('members.detail.left', { name: member.displayName })}
                />
              )}
              <MemberProfile member={member} />
              <MemberRecord member={member} />
            </View>
            <View className={isWide ? 'flex-1 gap-6' : 'gap-6'}>
              <MemberLoyalty member={member} />
            </View>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
