import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { SheetHeader } from './SheetHeader';
import { useSheetFooter } from './useSheetFooter';

const MAX_WIDTH = 520;

export type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A sheet that rises over the screen, as tall as its content. */
export function Sheet({ open, onClose, title, footer, children }: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const isUp = useRef(false);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const footerComponent = useSheetFooter(footer);

  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!open) return;
    const modal = sheet.current;
    Keyboard.dismiss();
    modal?.present();
    isUp.current = true;
    const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => {
      back.remove();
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
      ref={sheet}
      onDismiss={reportSwipe}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      footerComponent={footerComponent}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
        <View aria-modal onAccessibilityEscape={onClose} className="gap-4 px-4 pb-2">
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
