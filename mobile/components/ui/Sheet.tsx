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
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!open) return;
    const presented = sheet.current;
    Keyboard.dismiss();
    presented?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => {
      back.remove();
      presented?.dismiss();
    };
  }, [open]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={open ? onClose : undefined}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
          {footer ? <View className="flex-row gap-3">{footer}</View> : null}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
