import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsInView } from '@/lib/inView';
import { useTabTitle } from '@/lib/platform/browserTab';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIsWide } from './useIsWide';

const WIDTHS = { narrow: 'max-w-narrow', wide: 'max-w-wide' };

type Props = ScreenHeaderProps & {
  /** Buttons that stay in view, above the keyboard too. */
  footer?: ReactNode;
  /** Off for content that scrolls or fills by itself. It then has no gutter either. */
  scroll?: boolean;
  /** When this changes, such as an editor's step, the content starts afresh from the top. */
  page?: string | number;
  width?: keyof typeof WIDTHS;
  children: ReactNode;
};

/** The frame of every screen: header, safe areas, keyboard, Offline banner and one column. */
export function Screen({
  footer,
  scroll = true,
  page,
  width = 'narrow',
  children,
  ...header
}: Props) {
  const isInView = useIsInView();
  const insets = useSafeAreaInsets();
  const isRoomy = useIsWide() && width === 'wide';
  const column = clsx('w-full self-center', WIDTHS[width], isRoomy && 'px-4');
  useTabTitle(header.title);

  return (
    <View
      role="main"
      // A browser would let the keyboard wander into the tabs that lie behind.
      className={clsx('flex-1 bg-page', !isInView && 'web:invisible')}
      // Under a tab's first screen, the tab bar clears the home bar.
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: header.root ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <OfflineBanner />
        <View className={column}>
          <ScreenHeader {...header} />
        </View>
        {scroll ? (
          <ScrollView
            key={page}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={clsx(column, 'grow')}
          >
            <View className="grow gap-6 px-4 pb-8 pt-1">{children}</View>
          </ScrollView>
        ) : (
          <View className={clsx(column, 'flex-1')}>{children}</View>
        )}
        {footer ? (
          <View className="border-t border-line">
            <View className={clsx(column, 'items-end')}>
              <View
                className={clsx(
                  'w-full flex-row items-center justify-end gap-3 px-4 py-3',
                  isRoomy && 'max-w-[27rem]',
                )}
              >
                {footer}
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
