import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AccountButtons } from '@/shell/AccountButtons';
import { BackButton } from '@/shell/BackButton';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

const LARGE_TITLE_FROM = 360;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and the way to Profile, and no Back button. */
  root?: boolean;
  actions?: ReactNode;
};

/** A screen's title with its buttons. */
export function ScreenHeader({ title, subtitle, root, actions }: ScreenHeaderProps) {
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const hasLargeTitle = isWide || (root && width >= LARGE_TITLE_FROM);

  return (
    <View className={clsx('flex-row items-center gap-3 px-4', isWide ? 'pb-4 pt-7' : 'py-3')}>
      {!root && <BackButton />}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-2">
        <View className={root ? 'min-w-[8rem] flex-1' : 'min-w-[6rem] flex-1'}>
          <Text
            role="heading"
            aria-level={1}
            variant={hasLargeTitle ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-center gap-[8px]">
          {actions}
          {root && <AccountButtons />}
        </View>
      </View>
    </View>
  );
}
