import { emailForm } from '@pipfold/domain/account/operations';
import { isRefusal } from '@pipfold/domain/refusals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { SignInFrame } from './SignInFrame';
import { SignInShortcuts } from './SignInShortcuts';

type Props = { email: string; onCodeSent: (email: string) => void };

/** Asks for the address to mail a code to. */
export function EmailStep({ email, onCodeSent }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(emailForm, { email });
  const requestCode = useOperation('requestCode', {
    onSuccess: (_, input) => onCodeSent(input.email),
    onError(error, input) {
      // The code from a moment ago is on its way and still works.
      if (isRefusal(error, 'resendTooSoon')) onCodeSent(input.email);
      else form.setError('email', { message: errorText(error, t('account.signIn.offline')) });
    },
  });
  const submit = form.handleSubmit((values) => requestCode.mutate(values));

  return (
    <SignInFrame illustrated title={t('account.signIn.title')} lead={t('account.signIn.lead')}>
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="email"
          label={t('account.fields.email')}
          hint={t('account.signIn.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
        <Button
          label={t('account.signIn.sendCode')}
          loading={requestCode.isPending}
          onPress={submit}
        />
      </View>
      <SignInShortcuts />
    </SignInFrame>
  );
}
