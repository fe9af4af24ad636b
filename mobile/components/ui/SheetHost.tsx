import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type Props = { children: ReactNode };

const CountSheets = createContext((_change: number) => {});

/** While a sheet is `open`, keeps screen readers off what lies behind it. */
export function useCoverHost(open: boolean) {
  const count = use(CountSheets);
  useEffect(() => {
    if (!open) return;
    count(1);
    return () => count(-1);
  }, [open, count]);
}

/** Where sheets are drawn. Their content sees the contexts that are above the nearest host. */
export function SheetHost({ children }: Props) {
  const [sheets, count] = useReducer((open: number, change: number) => open + change, 0);
  return (
    <GestureHandlerRootView>
      <CountSheets value={count}>
        <BottomSheetModalProvider>
          <View aria-hidden={sheets > 0} collapsable={false} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
      </CountSheets>
    </GestureHandlerRootView>
  );
}
