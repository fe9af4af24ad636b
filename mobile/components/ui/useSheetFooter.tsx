import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

function createFooter() {
  const store = createStore<{ content: ReactNode }>(() => ({ content: null }));

  function Footer(props: BottomSheetFooterProps) {
    const { content } = useStore(store);
    const insets = useSafeAreaInsets();
    return (
      <BottomSheetFooter {...props}>
        <View
          className="flex-row gap-3 bg-surface px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {content}
        </View>
      </BottomSheetFooter>
    );
  }
  return { store, Footer };
}

/** A sheet takes its pinned footer as a component, which has to stay the same as its content changes. */
export function useSheetFooter(content: ReactNode) {
  const [{ store, Footer }] = useState(createFooter);
  useLayoutEffect(() => store.setState({ content }), [store, content]);
  return Footer;
}
