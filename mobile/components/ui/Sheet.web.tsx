import { clsx } from 'clsx';
import { Modal, ScrollView, View } from 'react-native';
import type { SheetProps } from './Sheet';
import { SheetHeader } from './SheetHeader';
import { useIsWide } from './useIsWide';

/** A sheet in a narrow window and a centred dialog in a wide one. Escape closes it. */
export function Sheet({ open, onClose, title, footer, children }: SheetProps) {
  const isWide = useIsWide();
  // Modals stack in the order in which they mount, so a closed one must not hold a place.
  if (!open) return null;

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View
        className={clsx(
          'flex-1 items-center',
          isWide ? 'justify-center py-10' : 'justify-end pt-10',
        )}
      >
        <div
          aria-hidden
          onClick={onClose}
          className="absolute inset-0 bg-scrim motion-safe:animate-fade-in"
        />
        <View
          className={clsx(
            'w-full max-w-[520px] shrink border-line bg-surface motion-safe:animate-rise',
            isWide ? 'rounded-sheet border p-2' : 'rounded-t-sheet border-t',
          )}
        >
          <View className="px-4 pb-1 pt-3">
            <SheetHeader title={title} onClose={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-1">{children}</ScrollView>
          {footer ? <View className="flex-row gap-3 px-4 pb-4 pt-2">{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
}
