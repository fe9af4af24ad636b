import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

type Props = { children: ReactNode };

/** A page with no header, for when the real screen cannot be shown yet. */
export function BareScreen({ children }: Props) {
  return (
    <SafeAreaView role="main" className="flex-1 bg-page">
      <ScrollView contentContainerClassName="w-full max-w-narrow self-center px-4 pt-20">
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
