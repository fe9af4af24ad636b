import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from './useIsWide';

type Props = { wrap?: boolean; children: ReactNode };

/** Chips that scroll sideways from edge to edge, or wrap. A mouse cannot swipe, so wide rows wrap. */
export function ChipRow({ wrap, children }: Props) {
  const isWide = useIsWide();
  if (wrap || isWide)
    return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
