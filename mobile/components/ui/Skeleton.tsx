import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from './Panel';

/** A grey block that holds the place of something still loading. */
export function Skeleton({ className }: { className?: string }) {
  const hasRadius = className?.includes('rounded');
  return (
    <View
      aria-hidden
      className={clsx(
        'bg-line web:motion-safe:animate-pulse',
        !hasRadius && 'rounded-panel',
        className,
      )}
    />
  );
}

/** The outline of a list that is still loading. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} className="flex-row items-center">
          <Skeleton className="size-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </Panel>
      ))}
    </View>
  );
}
