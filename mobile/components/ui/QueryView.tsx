import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/lib/data/useOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

export type QueryLike<T> = { data: T | undefined; error: unknown; refetch: () => unknown };

type Props<T> = {
  query: QueryLike<T>;
  skeleton?: ReactNode;
  /** Shown for a missing document or an empty list. */
  empty?: ReactNode;
  children?: (data: NonNullable<T>) => ReactNode;
};

/** Draws a query's data, or why there is none. Data in hand wins over a failed refresh. */
export function QueryView<T>({ query, skeleton = <SkeletonRows />, empty, children }: Props<T>) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, refetch } = query;

  if (data === undefined) {
    if (!online)
      return (
        <EmptyState
          icon={WifiOff}
          title={t('common.offline.title')}
          message={t('common.offline.message')}
          compact
        />
      );
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton;
  }
  if (data === null) return empty;
  return Array.isArray(data) && data.length === 0 && empty !== undefined ? empty : children?.(data);
}
