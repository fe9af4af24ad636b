import type { User } from '@pipfold/domain/account/model';
import { profileForm } from '@pipfold/domain/account/operations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { leaveUnguarded, UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useUser } from '@/lib/session/useUser';
import { ProfileFields } from './ProfileFields';

function ProfileEditor({ user: { displayName, phone, birthMonth } }: { user: User }) {
  const { t } = useTranslation();
  const form = useZodForm(profileForm, { displayName, phone: phone ?? '', birthMonth });
  const save = useOperation('account.saveProfile', {
    onSuccess() {
      toast(t('common.saved'), { tone: 'success' });
      leaveUnguarded(() => router.dismissTo('/profile'));
    },
  });

  return (
    <Screen
      title={t('account.profile.edit')}
      footer={
        <Button
          label={t('common.save')}
          className="flex-1"
          loading={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      {save.error && <Notice tone="danger" message={errorText(save.error)} />}
      <ProfileFields control={form.control} />
      <UnsavedGuard when={form.formState.isDirty} />
    </Screen>
  );
}

/** Edits name, phone and birth month. */
export function EditProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  if (user.data) return <ProfileEditor user={user.data} />;
  return (
    <Screen title={t('account.profile.edit')}>
      <QueryView query={user} />
    </Screen>
  );
}
