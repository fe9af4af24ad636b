import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { BareScreen } from './BareScreen';

/** What shows in place of a screen that threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon={CircleAlert}
        title={t('common.error.crashTitle')}
        message={t('common.error.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </BareScreen>
  );
}
