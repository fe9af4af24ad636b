import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/platform/useBackButton';
import { useCoverHost } from './SheetHost';
import { useSheetBars } from './useSheetBars';

const MAX_WIDTH = 520;

export type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
};

// VoiceOver skips only the siblings of a modal view, such as a sheet that this one covers.
function Layer({ children }: PropsWithChildren) {
  return (
    <View aria-modal className="absolute inset-0" style={{ pointerEvents: 'box-none' }}>
      {children}
    </View>
  );
}

// The library's own backdrop and background are stops for a screen reader, named in English.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background() {
  return <View className="pointer-events-none absolute inset-0 rounded-t-sheet bg-surface" />;
}

/** A sheet that rises over the screen, as tall as its content. */
export function Sheet(props: SheetProps) {
  const { open, onClose, children } = props;
  const sheet = useRef<BottomSheetModal>(null);
  const isUp = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const bars = useSheetBars(props);
  useBackButton(onClose, open);
  useCoverHost(open);

  useEffect(() => {
    if (!open) return;
    const modal = sheet.current;
    Keyboard.dismiss();
    modal?.present();
    isUp.current = true;
    return () => {
      // A sheet that is dismissed again after being swiped away never opens again.
      if (isUp.current) modal?.dismiss();
      isUp.current = false;
    };
  }, [open]);

  const reportSwipe = () => {
    if (!isUp.current) return;
    isUp.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      {...bars}
      ref={sheet}
      onDismiss={reportSwipe}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      // Only the header drags the sheet, or it would take the gestures of sliders and wheels.
      enableContentPanningGesture={false}
      containerComponent={Layer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
    >
      <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
        <View onAccessibilityEscape={onClose} className="gap-4 px-4 pb-2 pt-1">
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
