import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { services, type SignInShortcut } from '@/lib/services';
import { useSignIn } from './useSignIn';

/** The one-tap sign-ins that the app's entry point handed in, if any. */
export function SignInShortcuts() {
  const { t } = useTranslation();
  const signIn = useSignIn((shortcut: SignInShortcut) => shortcut.getToken());
  const shortcuts = services().signInShortcuts ?? [];
  if (shortcuts.length === 0) return null;

  return (
    <View className="gap-2 border-t border-line pt-4">
      <Text variant="small" tone="muted">
        {t('account.signIn.shortcuts')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {shortcuts.map((shortcut) => (
          <Button
            key={shortcut.label}
            label={shortcut.label}
            variant="secondary"
            size="sm"
            className="grow"
            loading={signIn.isPending && signIn.variables === shortcut}
            onPress={() => signIn.mutate(shortcut)}
          />
        ))}
      </View>
      {signIn.problem && <Notice tone="danger" message={signIn.problem} />}
    </View>
  );
}
