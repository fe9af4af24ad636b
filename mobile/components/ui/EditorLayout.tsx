import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

type Props = { preview: ReactNode; children: ReactNode };

/** A form with its live preview: beside it when there is room, above it on a phone. */
export function EditorLayout({ preview, children }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className={isWide ? 'flex-row-reverse items-start gap-8' : 'gap-6'}>
      <View
        role="region"
        aria-label={t('common.preview')}
        className={clsx(
          'gap-2 rounded-sheet bg-sunken',
          isWide ? 'w-[45%] max-w-[400px] p-5 web:sticky web:top-2' : 'p-3',
        )}
      >
        <Text variant="overline" tone="muted" className="px-1">
          {t('common.preview')}
        </Text>
        {preview}
      </View>
      <View className={clsx('gap-6', isWide && 'flex-1')}>{children}</View>
    </View>
  );
}
