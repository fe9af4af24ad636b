import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/Brand';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { useTabTitle } from '@/lib/platform/browserTab';
import { CardFan } from './CardFan';

type Props = { title: string; lead: string; illustrated?: boolean; children: ReactNode };

/** The frame of each step of signing in. A wide window keeps the picture beside the form. */
export function SignInFrame({ title, lead, illustrated, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  useTabTitle(title);

  return (
    <View
      role="main"
      className="flex-1 flex-row bg-surface"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-[440px] grow justify-center gap-6 self-center p-6"
        >
          {illustrated && !isWide && <CardFan />}
          <Wordmark />
          <View className="gap-2">
            <Text role="heading" aria-level={1} variant="display">
              {title}
            </Text>
            <Text tone="muted">{lead}</Text>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
      {isWide && (
        <View className="m-4 flex-1 items-center justify-center overflow-hidden rounded-sheet bg-page">
          <View className="scale-150">
            <CardFan />
          </View>
        </View>
      )}
    </View>
  );
}
