import { SIGN_IN_CODE } from '@pipfold/domain/account/model';
import { isRefusal } from '@pipfold/domain/refusals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { callOperation } from '@/lib/api/callOperation';
import { useBackButton } from '@/lib/platform/useBackButton';
import { ResendButton } from './ResendButton';
import { SignInFrame } from './SignInFrame';
import { useSignIn } from './useSignIn';

type Props = { email: string; onChangeEmail: () => void };

/** Takes the mailed code, and signs in as soon as its last digit is in. */
export function CodeStep({ email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const signIn = useSignIn(
    async (code: string) => (await callOperation('verifyCode', { email, code })).token,
  );

  useBackButton(onChangeEmail);

  // A refused code makes room for the next try. One that never reached the server stays.
  const submit = (code: string) =>
    signIn.mutate(code, { onError: (error) => isRefusal(error) && setTyped('') });

  return (
    <SignInFrame title={t('account.code.title')} lead={t('account.code.lead', { email })}>
      <CodeInput
        autoFocus
        label={t('account.code.label')}
        length={SIGN_IN_CODE.digits}
        value={typed}
        onChange={setTyped}
        onComplete={submit}
        disabled={signIn.isPending}
        error={signIn.problem}
      />
      <View className="gap-2">
        <Button
          label={t('account.code.signIn')}
          disabled={typed.length < SIGN_IN_CODE.digits}
          loading={signIn.isPending}
          onPress={() => submit(typed)}
        />
        <ResendButton email={email} onSent={signIn.reset} />
        <Button label={t('account.code.changeEmail')} variant="ghost" onPress={onChangeEmail} />
      </View>
    </SignInFrame>
  );
}
