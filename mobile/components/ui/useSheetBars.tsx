import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import type { SheetProps } from './Sheet';
import { SheetHeader } from './SheetHeader';

function createBars(first: SheetProps) {
  const store = createStore(() => first);

  function Header() {
    const { title, onClose } = useStore(store);
    return (
      <View onAccessibilityEscape={onClose} className="px-4 pb-1 pt-2">
        <View className="h-1 w-9 self-center rounded-full bg-outline" />
        <SheetHeader title={title} onClose={onClose} />
      </View>
    );
  }

  function Footer(props: BottomSheetFooterProps) {
    const { footer } = useStore(store);
    const insets = useSafeAreaInsets();
    return (
      <BottomSheetFooter {...props}>
        <View
          className="flex-row gap-3 bg-surface px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {footer}
        </View>
      </BottomSheetFooter>
    );
  }

  return { store, bars: { handleComponent: Header, footerComponent: Footer } };
}

/** A sheet takes its pinned header and footer as components, which must outlast their content. */
export function useSheetBars(sheet: SheetProps) {
  const [{ store, bars }] = useState(() => createBars(sheet));
  useLayoutEffect(() => {
    // A closing sheet keeps what it showed.
    if (sheet.open) store.setState(sheet, true);
  }, [store, sheet]);
  return bars;
}
