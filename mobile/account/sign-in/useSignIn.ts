import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/api/errorText';
import { signIn } from '@/lib/session/signInOut';

/** Signs in with the token that `getToken` fetches. The layout then leaves this screen. */
export function useSignIn<Input>(getToken: (input: Input) => Promise<string>) {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: async (input: Input) => signIn(await getToken(input)),
  });
  const problem = mutation.error
    ? errorText(mutation.error, t('account.signIn.offline'))
    : undefined;
  return { ...mutation, problem };
}
