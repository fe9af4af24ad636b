import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/api/errorText';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

/** Says why something did not load, and offers another try. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.error.title')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
