import { profileForm } from '@pipfold/domain/account/operations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { signOut } from '@/lib/session/signInOut';
import { ProfileFields } from '../profile/ProfileFields';
import { SignInFrame } from './SignInFrame';

/** A new account's one question: who is this? The layout moves on once there is a name. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const form = useZodForm(profileForm, { displayName: '', phone: '', birthMonth: null });
  const save = useOperation('account.saveProfile');

  return (
    <SignInFrame title={t('account.welcome.title')} lead={t('account.welcome.lead')}>
      <ProfileFields control={form.control} />
      {save.error && <Notice tone="danger" message={errorText(save.error)} />}
      <View className="gap-2">
        <Button
          label={t('account.welcome.continue')}
          loading={save.isPending || save.isSuccess}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
        <Button label={t('account.code.changeEmail')} variant="ghost" onPress={signOut} />
      </View>
    </SignInFrame>
  );
}
